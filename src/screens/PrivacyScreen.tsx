import type { ReactElement } from 'react';
import { AppText, Card, Screen } from '../components/ui';
import { PRIVACY_SECTIONS } from '../constants/privacyText';

export function PrivacyScreen({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Screen title="Privacy" onBack={onBack}>
      {PRIVACY_SECTIONS.map(({ title, text }) => (
        <Card key={title}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          <AppText tone="quiet">{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
