import { useForm } from 'react-hook-form';
import { createFakeBackend, failRequest, refuseRequest } from '../../../../test/fakeBackend';
import { renderWithApp } from '../../../../test/render';
import { useImageUploads } from './useImageUploads';

const logo = {
  key: 'logo',
  localImage: { uri: 'file:///logo.png', mimeType: 'image/png' },
  url: '/media/draft-logo',
  mediaId: 'draft-logo',
};

/** Resumes a draft with `logo`, whose download `responder` answers, and returns the logo's URL. */
async function resumeDraft(responder) {
  const backend = createFakeBackend();
  backend.on('GET /media/draft-logo', responder);
  let form;
  function Host() {
    form = useForm({ defaultValues: { logo, photos: [] } });
    useImageUploads(form);
    return null;
  }
  await renderWithApp(<Host />, { backend });
  return form.getValues('logo').url;
}

test('a draft image that the server has removed is uploaded again', async () => {
  expect(await resumeDraft(refuseRequest(404, 'not_found'))).toBe('/media/upload-1');
});

test('a draft image is kept when its check times out', async () => {
  expect(await resumeDraft(failRequest('timeout'))).toBe(logo.url);
});
