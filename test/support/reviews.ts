export const opinionOf = (fields = {}) => ({
  food: 5,
  ambience: 4,
  service: 3,
  text: '',
  diets: [],
  photoIds: [],
  ...fields,
});

export async function verify(organizer, key, ...diners) {
  for (const { uid } of diners)
    await organizer.send('markAttendance', {
      ...key,
      memberId: uid,
      attended: true,
    });
}
