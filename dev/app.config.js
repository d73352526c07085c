import { readFileSync } from 'node:fs';

// The app's own config, with its assets found from this folder.
const config = readFileSync('../mobile/app.json', 'utf8');

export default JSON.parse(config.replaceAll('"./assets/', '"../mobile/assets/'));
