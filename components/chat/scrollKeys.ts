/** Only a browser scrolls by keyboard. */
export const scrollKeys: object = {};
