import { startPreview } from './startPreview';

// The document from createPreviewDocument calls this global.
Object.assign(window, { startPreview });
