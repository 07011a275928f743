import { LIMITS } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { DiscButton } from './DiscButton';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchBoxProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      maxLength={LIMITS.queryMaxLength}
      trailing={
        props.value !== '' && (
          <DiscButton
            icon="close-circle"
            variant="plain"
            label={t('common.clearText')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
