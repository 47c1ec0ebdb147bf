import uuid from 'react-native-uuid';

/** For a line, a discount or a guest. Short, since every claim repeats it. */
export const newId = () => uuid.v4().slice(-12);
