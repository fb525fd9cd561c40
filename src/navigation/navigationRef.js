import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside any screen. */
export default createNavigationContainerRef();
