export { sampleAddressBook as addressBook } from './sample/sampleAddressBook';
