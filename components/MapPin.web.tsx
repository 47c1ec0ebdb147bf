// react-native-maps has no web version.
export { AddressCard as MapPin } from './AddressCard';
