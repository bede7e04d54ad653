import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import type { Take } from '../../types/take';
import { Button } from '../ui';
import { ExportSheet } from './ExportSheet';

export function ExportButton({
  keptTakes,
}: {
  keptTakes: readonly Take[];
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasKeptTakes = keptTakes.length > 0;
  return (
    <>
      <Button
        icon={Share}
        label={
          hasKeptTakes
            ? `Export ${formatCount(keptTakes.length, 'kept take')}`
            : 'Keep a take to export it'
        }
        isDisabled={!hasKeptTakes}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet keptTakes={keptTakes} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
