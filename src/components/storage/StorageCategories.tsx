import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { formatFileSize } from '../../constants/format';
import type { StorageUsage } from '../../hooks/tape/useStorageUsage';
import { useTakes } from '../../hooks/tape/useTakes';
import type { ClearableCategory } from '../../services/tape/storageUsage';
import { DeleteTakesSheet } from '../takes/DeleteTakesSheet';
import { Chip, ConfirmSheet, Row, RowGroup } from '../ui';

const FREEABLE_ROWS = [
  {
    category: 'uploadedTakes',
    title: 'Backed-up takes',
    icon: CloudCheck,
    message:
      'They stay in your account. You will need to be online to play or export them.',
  },
  {
    category: 'synthetic',
    title: 'Synthetic voices',
    icon: AudioLines,
    message:
      'They download again when you next rehearse online, and use none of your minutes.',
  },
  {
    category: 'downloads',
    title: 'Downloads from others',
    icon: Download,
    message:
      "Your troupe's recordings and other people's photos download again when you are online.",
  },
  { category: 'discardedTakes', title: 'Discarded takes', icon: Trash },
] as const;

const PROTECTED_ROWS = [
  { category: 'localTakes', title: 'Takes not backed up', icon: Film },
  { category: 'recordings', title: 'Your recorded cues', icon: Mic },
  { category: 'other', title: 'Your posts and photos', icon: ImageIcon },
] as const;

interface StorageCategoriesProps {
  usage: StorageUsage;
  onClear(category: ClearableCategory): Promise<void>;
}

export function StorageCategories({
  usage: { bytesByCategory },
  onClear,
}: StorageCategoriesProps): ReactElement {
  const { discardedTakes } = useTakes();
  const [openRow, setOpenRow] = useState<(typeof FREEABLE_ROWS)[number]>();
  const closeSheet = (): void => setOpenRow(undefined);
  const protectedRows = PROTECTED_ROWS.filter(
    ({ category }) => bytesByCategory[category],
  );
  return (
    <>
      <RowGroup title="Free up space">
        {FREEABLE_ROWS.map(row => (
          <Row
            key={row.category}
            icon={row.icon}
            title={row.title}
            subtitle={formatFileSize(bytesByCategory[row.category] ?? 0)}
            trailing={
              bytesByCategory[row.category] && (
                <Chip
                  label="Clear"
                  accessibilityLabel={`Clear ${row.title.toLowerCase()}`}
                  onPress={() => setOpenRow(row)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {protectedRows.length > 0 && (
        <RowGroup
          title="Your own work"
          footnote="This phone may have the only copy, so these are deleted only where you made them."
        >
          {protectedRows.map(({ category, ...row }) => (
            <Row
              key={category}
              {...row}
              subtitle={formatFileSize(bytesByCategory[category] ?? 0)}
            />
          ))}
        </RowGroup>
      )}
      {openRow?.category === 'discardedTakes' ? (
        <DeleteTakesSheet takes={discardedTakes} onClose={closeSheet} />
      ) : (
        openRow && (
          <ConfirmSheet
            title={`Clear ${openRow.title.toLowerCase()} from this phone?`}
            message={openRow.message}
            confirmLabel="Clear"
            isDestructive={false}
            onConfirm={() => onClear(openRow.category)}
            onClose={closeSheet}
          />
        )
      )}
    </>
  );
}
