import sharp from 'sharp';

let serial = 0;

/** A picture unlike any before it. End it with `.jpeg().toBuffer()` or the like. */
export const picture = (width = 640, height = 480) =>
  sharp({
    create: { width, height, channels: 3, background: { r: (serial += 7) % 256, g: 90, b: 140 } },
  });

/** Uploads a new photo as `user`, and answers its id. */
export async function givenPhoto(user): Promise<string> {
  return (await user.post('/photos', await picture().jpeg().toBuffer())).body.id;
}

/** Answers the app's camera or library with a large photo. */
export async function addPhoto(phone, button = 'Take photo') {
  const buffer = await picture(2000, 1500).jpeg().toBuffer();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
