import type { CallSystemApi } from './api';
import { FACILITY } from '../sample/facility';
import { samplePictures } from '../sample/pictures';
import { STAFF, TEST_PASSWORD } from '../sample/staff';

/** Gives the server Maple Court's configuration, staff and pictures. */
export async function loadFacility(api: CallSystemApi) {
  await api.putFacility(FACILITY);
  const pictures = await samplePictures();
  await Promise.all([
    ...Object.values(STAFF).map(({ id, ...user }) =>
      api.putUser(id, { ...user, password: TEST_PASSWORD }),
    ),
    ...pictures.map((picture) => api.putImage(picture.id, picture)),
  ]);
}
