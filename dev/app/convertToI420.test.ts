import { convertToI420 } from './convertToI420';

test.each([
  { name: 'black', rgb: [0, 0, 0], expectedYuv: [16, 128, 128] },
  { name: 'white', rgb: [255, 255, 255], expectedYuv: [235, 128, 128] },
  { name: 'red', rgb: [255, 0, 0], expectedYuv: [63, 102, 240] },
  { name: 'green', rgb: [0, 255, 0], expectedYuv: [173, 42, 26] },
  { name: 'blue', rgb: [0, 0, 255], expectedYuv: [32, 240, 118] },
])('converts $name to its limited-range BT.709 value', ({ rgb, expectedYuv: [y, u, v] }) => {
  const rgba = Uint8Array.from([1, 2, 3, 4].flatMap(() => [...rgb, 255]));
  const planes = new Uint8Array(6);

  convertToI420(rgba, { width: 2, height: 2 }, planes);

  expect([...planes]).toEqual([y, y, y, y, u, v]);
});
