import type { AiClient } from './ai-client';
import type { Clipboard } from './clipboard';
import type { PhotoPicker } from './photo-picker';

export interface AiServices {
  aiClient: AiClient;
  clipboard: Clipboard;
  photoPicker: PhotoPicker;
}
