export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export { useApp } from './app';
export * from './queries';
