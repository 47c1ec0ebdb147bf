export const outingCommands = {};
