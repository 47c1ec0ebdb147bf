export const noticeCommands = {};
