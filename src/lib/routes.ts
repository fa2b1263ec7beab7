// An alarm's id is the call system's own text. The router percent-decodes a parameter twice, which
// would garble an id with a % in it, so ids travel under an escape that it leaves alone.
const toSegment = (id: string) =>
  id.replace(/[^\w-]/g, (character) => `~${character.charCodeAt(0)}~`);

export const fromSegment = (segment: string) =>
  segment.replace(/~(\d+)~/g, (_escape, code: string) => String.fromCharCode(Number(code)));

export const routes = {
  alarm: (id: string) => `/alarm/${toSegment(id)}`,
  photo: (alarmId: string) => `/photo/${toSegment(alarmId)}`,
  chat: (id: string) => `/chat/${toSegment(id)}`,
};
