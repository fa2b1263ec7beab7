export const picturePath = (version: string) => `/images/${version}`;

export const thumbnailPath = (version: string) => `${picturePath(version)}/thumbnail`;
