import { readFileSync } from 'node:fs';

it('omits the body end tag, where Expo would insert the phone entry', () => {
  expect(readFileSync('dev/public/index.html', 'utf8')).not.toContain('</body>');
});
