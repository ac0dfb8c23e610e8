import Config from 'react-native-config';

if (!Config.SERVER_URL) {
  throw new Error('SERVER_URL is not set: add it to app/.env and rebuild.');
}

export const serverAddress: string = Config.SERVER_URL.replace(/\/+$/, '');
