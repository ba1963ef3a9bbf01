import appConfig from '../../../app.json';

/** How the app names itself in files and to other programs. */
export const { name: APP_NAME, version: APP_VERSION } = appConfig.expo;
