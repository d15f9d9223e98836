import { attemptAsync } from 'es-toolkit/util';
import { useState } from 'react';
import { BYTES_PER_MB } from '../domain/file-size';
import type { PickedFile } from '../services/file-picker';
import { useServices } from './use-services';

export type PickFailure = 'tooLarge' | 'unreadable';

export interface TextFile {
  name: string;
  text: string;
}

type PickResult =
  { status: 'read'; file: TextFile } | { status: 'cancelled' } | { status: 'failed'; reason: PickFailure };

interface TextFilePicker {
  /** Never rejects. A file over the limit is refused without being read. */
  pickTextFile: () => Promise<PickResult>;
  /** True from opening the picker until the file has been read. */
  isPicking: boolean;
}

async function readPickedFile(file: PickedFile | null, maxSizeMb: number): Promise<PickResult> {
  if (file === null) return { status: 'cancelled' };
  try {
    if (file.sizeBytes > maxSizeMb * BYTES_PER_MB) return { status: 'failed', reason: 'tooLarge' };
    return { status: 'read', file: { name: file.name, text: await file.readText() } };
  } finally {
    file.deleteCopy();
  }
}

export function useTextFilePicker(maxSizeMb: number): TextFilePicker {
  const { filePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  async function pickTextFile(): Promise<PickResult> {
    setIsPicking(true);
    const [, result] = await attemptAsync(async () => readPickedFile(await filePicker.pickFile(), maxSizeMb));
    setIsPicking(false);
    return result ?? { status: 'failed', reason: 'unreadable' };
  }

  return { pickTextFile, isPicking };
}
