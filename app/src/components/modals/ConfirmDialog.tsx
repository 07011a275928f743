import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The act is under way and cannot be stopped, so there is no way to cancel. */
  busy?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay visible={visible} title={title} onClose={busy ? noop : onCancel}>
      <View style={styles.centre}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText role="heading" variant="card">
            {title}
          </AppText>
          {!!message && <AppText color="neutral">{message}</AppText>}
          {!!error && (
            <Callout tone="danger" icon="alert-circle" title={error} />
          )}
          <View style={styles.buttons}>
            {!busy && (
              <AppButton
                variant="outline"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onCancel()}
                style={styles.button}
              />
            )}
            <AppButton
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              onPress={() => onConfirm()}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.bottom,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: CORNERS.large,
    backgroundColor: palette.card,
  },
  content: { padding: 24, gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 16 },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
