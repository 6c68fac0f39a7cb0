import { fileNameFor } from '@/core/recordings/file-name';

test.each([
  ["Σ' αγαπώ & «άλλα» 🎶 100% #1", "Σ' αγαπώ & «άλλα» 🎶 100% #1.mp3"],
  ['AC/DC: "Live" [1]', 'AC／DC： ＂Live＂ ［1］.mp3'],
  ['../../user.db', '／..／user.db.mp3'],
  ['two\nlines\0\ud83c', 'two lines.mp3'],
  ['..', 'id.mp3'],
  ['🎶'.repeat(100), `${'🎶'.repeat(60)}.mp3`],
])('the title %j is sent as a file named %j', (title, name) => {
  expect(fileNameFor({ title, filePath: 'id.mp3' })).toBe(name);
});
