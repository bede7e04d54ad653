import type { FileSource } from '../../device/importDevices';
import { useAction } from '../useAction';
import { useDevices } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that opens the system's file picker. */
export function useFilePicker(
  onPick: (source: FileSource) => void,
): () => void {
  const { scriptFiles } = useDevices();
  const { showError } = useToast();
  return useAction(async () => {
    const source = await scriptFiles.pickFile().catch(showError);
    if (source) {
      onPick(source);
    }
  }).run;
}
