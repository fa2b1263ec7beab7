/** A resident or a fixed device that alarms come from. */
export interface Source {
  /** Also the id of its picture, and the name of its drawing in pictures/. */
  id: string;
  kind: 'resident' | 'device';
  name: string;
  location: string;
  /** The alarm types it can raise, the usual one first. */
  typeIds: [string, ...string[]];
}

const resident = (id: string, name: string, location: string): Source => ({
  id,
  kind: 'resident',
  name,
  location,
  typeIds: [
    'pendant',
    'fall',
    'bathroom',
    'wander',
    'bed',
    'chair',
    'callButton',
    'checkIn',
    'battery',
  ],
});

const device = (id: string, name: string, location: string, typeId: string): Source => ({
  id,
  kind: 'device',
  name,
  location,
  typeIds: [typeId, 'battery'],
});

export const RESIDENTS = {
  edith: resident('edith-marsh', 'Edith Marsh', 'Apt 112'),
  walter: resident('walter-okafor', 'Walter Okafor', 'Apt 109'),
  mei: resident('mei-tanaka', 'Mei Tanaka', 'Apt 104'),
  rosa: resident('rosa-delgado', 'Rosa Delgado', 'Apt 116'),
  harold: resident('harold-whitby', 'Harold Whitby', 'Apt 121'),
  loretta: resident('loretta-hayes', 'Loretta Hayes', 'Apt 201'),
  amar: resident('amar-singh', 'Amar Singh', 'Apt 206'),
  arthur: resident('arthur-lindqvist', 'Arthur Lindqvist', 'Apt 214'),
  samira: resident('samira-haddad', 'Samira Haddad', 'Suite 3'),
  frank: resident('frank-novak', 'Frank Novak', 'Suite 7'),
};

export const DEVICES = {
  pullCord: device('pull-cord', 'Pull cord', 'Apt 121 bathroom', 'bathroom'),
  callButton: device('call-button', 'Call button', 'Dining room', 'callButton'),
  smokeDetector: device('smoke-detector', 'Smoke detector', 'East kitchenette', 'smoke'),
  doorSensor: device('door-sensor', 'Door sensor', 'Garden door', 'door'),
  bedPad: device('bed-pad', 'Bed pad', 'Respite suite', 'bed'),
  leakSensor: device('leak-sensor', 'Leak sensor', 'Laundry room', 'water'),
};

export const SOURCES = [...Object.values(RESIDENTS), ...Object.values(DEVICES)];
