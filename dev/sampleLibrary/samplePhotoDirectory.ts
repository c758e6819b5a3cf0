import path from 'node:path';

export const SAMPLE_PHOTO_DIRECTORY = path.join(__dirname, 'photos');
