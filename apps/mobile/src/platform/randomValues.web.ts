export const getRandomValues: Crypto['getRandomValues'] = crypto.getRandomValues.bind(crypto);
