import AvailabilityScreen from './availability/AvailabilityScreen';
import HolidayFormScreen from './catalog/HolidayFormScreen';
import HolidaysScreen from './catalog/HolidaysScreen';
import LocationFormScreen from './catalog/LocationFormScreen';
import LocationsScreen from './catalog/LocationsScreen';
import ServiceFormScreen from './catalog/ServiceFormScreen';
import ServicesScreen from './catalog/ServicesScreen';
import TaxRateFormScreen from './catalog/TaxRateFormScreen';
import TaxRatesScreen from './catalog/TaxRatesScreen';
import DeactivateMemberScreen from './team/DeactivateMemberScreen';
import MemberScreen from './team/MemberScreen';
import TeamScreen from './team/TeamScreen';

export default {
  Availability: AvailabilityScreen,
  Services: ServicesScreen,
  ServiceForm: ServiceFormScreen,
  Locations: LocationsScreen,
  LocationForm: LocationFormScreen,
  Holidays: HolidaysScreen,
  HolidayForm: HolidayFormScreen,
  TaxRates: TaxRatesScreen,
  TaxRateForm: TaxRateFormScreen,
  Team: TeamScreen,
  Member: MemberScreen,
  DeactivateMember: DeactivateMemberScreen,
};
