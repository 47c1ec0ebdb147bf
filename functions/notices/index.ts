import type { Server } from '../core/server';

export const noticeHandlers = {};
export const noticeChores = [];
export const noticeTriggers = (_server: () => Server) => ({});
