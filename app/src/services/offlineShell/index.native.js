/** An installed app is already on the tablet. */
export const holdAppOffline = async () => true;
