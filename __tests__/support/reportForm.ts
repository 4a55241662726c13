/** Returns the multipart body of `POST /reports`. */
export function createReportForm(submission, photo) {
  const form = new FormData();
  form.append('report', JSON.stringify(submission));
  form.append('photo', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
