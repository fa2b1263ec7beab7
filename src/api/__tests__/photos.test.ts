import { photoSource } from '../photos';

test.each(['/images/1', '//other.example/1', '@other.example/1', 'https://other.example/1'])(
  'the token for a photo at %s goes only to the server',
  (path) => {
    const { uri } = photoSource('https://calls.example.org', 'token', path);
    expect(new URL(uri).origin).toBe('https://calls.example.org');
  },
);
