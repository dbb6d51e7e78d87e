/** Data, artwork and native libraries that are not npm packages. */
export const CREDIT_URLS = {
  openMeteo: 'https://open-meteo.com/',
  geoNames: 'https://www.geonames.org/',
  sqlCipher: 'https://www.zetetic.net/sqlcipher/license/',
  mmkv: 'https://github.com/Tencent/MMKV/blob/master/LICENSE.TXT',
  openSsl: 'https://github.com/openssl/openssl/blob/master/LICENSE.txt',
};
