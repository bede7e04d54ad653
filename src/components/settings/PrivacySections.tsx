import type { ReactElement } from 'react';
import { PRIVACY_SECTIONS } from '../../constants/privacyText';
import { AppText, Card } from '../ui';

export function PrivacySections(): ReactElement[] {
  return PRIVACY_SECTIONS.map(({ title, text }) => (
    <Card key={title}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <AppText tone="quiet">{text}</AppText>
    </Card>
  ));
}
