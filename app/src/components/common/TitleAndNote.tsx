import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function TitleAndNote({
  title,
  note,
}: {
  title: string;
  note?: string;
}): ReactElement {
  return (
    <>
      <AppText variant="row">{title}</AppText>
      {!!note && (
        <AppText variant="meta" color="neutral">
          {note}
        </AppText>
      )}
    </>
  );
}
