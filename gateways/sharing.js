import { Share } from "react-native";

/**
 * @typedef {object} Sharing
 * @property {(content: {title: string, message: string}) => Promise<void>} shareText
 */

/** @type {Sharing} */
export const sharing = {
  async shareText({ title, message }) {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },
};
