export const getLocales = () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }];
