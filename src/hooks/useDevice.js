import useServices from './useServices';

export default function useDevice() {
  return useServices().device;
}
