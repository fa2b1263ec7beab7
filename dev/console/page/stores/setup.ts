import axios, { type AxiosResponse } from 'axios';
import { create } from 'zustand';

import type { Setup } from '../../setup-routes';

export const useSetup = create<Setup>(() => ({ previewUrl: '', alarmTypes: [], pictureUrls: {} }));

const keep = ({ data }: AxiosResponse<Setup>) => useSetup.setState(data);

export const loadSetup = () => axios.get<Setup>('/setup').then(keep);

export const recolour = (typeId: string, colorHex: string) =>
  axios.put<Setup>(`/setup/colors/${typeId}`, { colorHex }).then(keep);

export const uploadPicture = (sourceId: string, file: File) =>
  axios
    .put<Setup>(`/setup/pictures/${sourceId}`, file, {
      headers: { 'Content-Type': file.type || 'application/octet-stream' },
    })
    .then(keep);

export const removePicture = (sourceId: string) =>
  axios.delete<Setup>(`/setup/pictures/${sourceId}`).then(keep);
