/** An alarm's id is the call system's own text, so it is escaped on its way into a path. */
export const routes = {
  alarm: (id: string) => `/alarm/${encodeURIComponent(id)}` as const,
  photo: (alarmId: string) => `/photo/${encodeURIComponent(alarmId)}` as const,
  chat: (id: string) => `/chat/${id}` as const,
};
