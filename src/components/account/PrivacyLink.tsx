import { useState, type ReactElement } from 'react';
import { PrivacySections } from '../settings/PrivacySections';
import { Button, Sheet } from '../ui';

/** Opens the privacy page for someone who has no account yet. */
export function PrivacyLink(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="link" label="Privacy" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Privacy"
          isPadded={false}
          onClose={() => setIsOpen(false)}
        >
          <PrivacySections />
        </Sheet>
      )}
    </>
  );
}
