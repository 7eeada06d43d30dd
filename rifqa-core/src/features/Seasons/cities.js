import { matchesSearchText, normalizeSearchText } from '../../text.js';

export const SAUDI_TIMEZONE = 'Asia/Riyadh';

// Coordinates: GeoNames (geonames.org), CC BY 4.0. The largest cities come first.
const SAUDI_CITIES = [
  { ar: 'الرياض', en: 'Riyadh', lat: 24.688, lng: 46.722 },
  { ar: 'جدة', en: 'Jeddah', lat: 21.49, lng: 39.186 },
  { ar: 'مكة المكرمة', en: 'Makkah', lat: 21.427, lng: 39.826, aliases: 'Mecca' },
  { ar: 'المدينة المنورة', en: 'Madinah', lat: 24.469, lng: 39.614, aliases: 'Medina' },
  { ar: 'الدمام', en: 'Dammam', lat: 26.434, lng: 50.103 },
  { ar: 'الخبر', en: 'Al Khobar', lat: 26.279, lng: 50.208 },
  { ar: 'الظهران', en: 'Dhahran', lat: 26.289, lng: 50.114 },
  { ar: 'الطائف', en: 'Taif', lat: 21.27, lng: 40.416 },
  { ar: 'بريدة', en: 'Buraydah', lat: 26.326, lng: 43.975, aliases: 'Buraidah' },
  { ar: 'تبوك', en: 'Tabuk', lat: 28.4, lng: 36.572 },
  { ar: 'أبها', en: 'Abha', lat: 18.216, lng: 42.505 },
  { ar: 'خميس مشيط', en: 'Khamis Mushait', lat: 18.3, lng: 42.733 },
  { ar: 'الهفوف', en: 'Al Hofuf', lat: 25.365, lng: 49.588, aliases: 'الأحساء Al Ahsa' },
  { ar: 'المبرز', en: 'Al Mubarraz', lat: 25.408, lng: 49.59 },
  { ar: 'حائل', en: 'Hail', lat: 27.522, lng: 41.691 },
  { ar: 'نجران', en: 'Najran', lat: 17.493, lng: 44.128 },
  { ar: 'جازان', en: 'Jazan', lat: 16.889, lng: 42.551, aliases: 'جيزان Jizan' },
  { ar: 'ينبع', en: 'Yanbu', lat: 24.09, lng: 38.062 },
  { ar: 'الجبيل', en: 'Al Jubail', lat: 27.017, lng: 49.623 },
  { ar: 'الخرج', en: 'Al Kharj', lat: 24.155, lng: 47.335 },
  { ar: 'حفر الباطن', en: 'Hafar Al Batin', lat: 28.433, lng: 45.971 },
  { ar: 'القطيف', en: 'Al Qatif', lat: 26.565, lng: 50.009 },
  { ar: 'عنيزة', en: 'Unaizah', lat: 26.088, lng: 43.964 },
  { ar: 'الرس', en: 'Ar Rass', lat: 25.869, lng: 43.497 },
  { ar: 'الباحة', en: 'Al Bahah', lat: 20.013, lng: 41.468 },
  { ar: 'سكاكا', en: 'Sakaka', lat: 29.97, lng: 40.206, aliases: 'الجوف Al Jouf' },
  { ar: 'عرعر', en: 'Arar', lat: 30.975, lng: 41.038 },
  { ar: 'القريات', en: 'Al Qurayyat', lat: 31.332, lng: 37.343 },
  { ar: 'بيشة', en: 'Bisha', lat: 20.001, lng: 42.605 },
  { ar: 'الزلفي', en: 'Az Zulfi', lat: 26.299, lng: 44.815 },
  { ar: 'المجمعة', en: 'Al Majmaah', lat: 25.911, lng: 45.357 },
  { ar: 'الدوادمي', en: 'Ad Dawadimi', lat: 24.508, lng: 44.392 },
  { ar: 'الدرعية', en: 'Diriyah', lat: 24.752, lng: 46.539 },
  { ar: 'شقراء', en: 'Shaqra', lat: 25.24, lng: 45.251 },
  { ar: 'عفيف', en: 'Afif', lat: 23.907, lng: 42.917 },
  { ar: 'الدلم', en: 'Ad Dilam', lat: 23.991, lng: 47.162 },
  { ar: 'حوطة بني تميم', en: 'Hotat Bani Tamim', lat: 23.496, lng: 46.878 },
  { ar: 'ليلى', en: 'Layla', lat: 22.292, lng: 46.724, aliases: 'الأفلاج Al Aflaj' },
  { ar: 'السليل', en: 'As Sulayyil', lat: 20.461, lng: 45.578 },
  { ar: 'رماح', en: 'Rumah', lat: 25.564, lng: 47.164 },
  { ar: 'مرات', en: 'Marat', lat: 25.071, lng: 45.458 },
  { ar: 'تمير', en: 'Tumair', lat: 25.703, lng: 45.868 },
  { ar: 'ساجر', en: 'Sajir', lat: 25.183, lng: 44.6 },
  { ar: 'البكيرية', en: 'Al Bukayriyah', lat: 26.139, lng: 43.658 },
  { ar: 'المذنب', en: 'Al Mithnab', lat: 25.86, lng: 44.222 },
  { ar: 'البدائع', en: 'Al Badai', lat: 25.985, lng: 43.737 },
  { ar: 'رياض الخبراء', en: 'Riyadh Al Khabra', lat: 26.067, lng: 43.553 },
  { ar: 'عيون الجواء', en: 'Uyun Al Jiwa', lat: 26.498, lng: 43.631 },
  { ar: 'الخفجي', en: 'Al Khafji', lat: 28.439, lng: 48.491 },
  { ar: 'رأس تنورة', en: 'Ras Tanura', lat: 26.707, lng: 50.067 },
  { ar: 'بقيق', en: 'Abqaiq', lat: 25.934, lng: 49.669 },
  { ar: 'سيهات', en: 'Saihat', lat: 26.483, lng: 50.048 },
  { ar: 'صفوى', en: 'Safwa', lat: 26.65, lng: 49.955 },
  { ar: 'تاروت', en: 'Tarout', lat: 26.573, lng: 50.04 },
  { ar: 'رابغ', en: 'Rabigh', lat: 22.799, lng: 39.035 },
  { ar: 'الليث', en: 'Al Lith', lat: 20.148, lng: 40.272 },
  { ar: 'خليص', en: 'Khulais', lat: 22.156, lng: 39.32 },
  { ar: 'الجموم', en: 'Al Jumum', lat: 21.62, lng: 39.697 },
  { ar: 'ثول', en: 'Thuwal', lat: 22.283, lng: 39.112 },
  { ar: 'تربة', en: 'Turabah', lat: 21.214, lng: 41.633 },
  { ar: 'الخرمة', en: 'Al Khurmah', lat: 21.911, lng: 42.031 },
  { ar: 'رنية', en: 'Ranyah', lat: 21.25, lng: 42.848 },
  { ar: 'العلا', en: 'AlUla', lat: 26.609, lng: 37.923 },
  { ar: 'خيبر', en: 'Khaybar', lat: 25.713, lng: 39.28 },
  { ar: 'بدر', en: 'Badr', lat: 23.783, lng: 38.79 },
  { ar: 'مهد الذهب', en: 'Mahd Adh Dhahab', lat: 23.5, lng: 40.884 },
  { ar: 'أملج', en: 'Umluj', lat: 25.021, lng: 37.269 },
  { ar: 'الوجه', en: 'Al Wajh', lat: 26.231, lng: 36.465 },
  { ar: 'ضباء', en: 'Duba', lat: 27.351, lng: 35.69 },
  { ar: 'حقل', en: 'Haql', lat: 29.286, lng: 34.947 },
  { ar: 'تيماء', en: 'Tayma', lat: 27.622, lng: 38.539 },
  { ar: 'طريف', en: 'Turaif', lat: 31.673, lng: 38.664 },
  { ar: 'طبرجل', en: 'Tabarjal', lat: 30.5, lng: 38.216 },
  { ar: 'بقعاء', en: 'Baqaa', lat: 27.906, lng: 42.389 },
  { ar: 'بلجرشي', en: 'Baljurashi', lat: 19.859, lng: 41.557 },
  { ar: 'المندق', en: 'Al Mandaq', lat: 20.159, lng: 41.283 },
  { ar: 'النماص', en: 'An Namas', lat: 19.145, lng: 42.12 },
  { ar: 'المجاردة', en: 'Al Majardah', lat: 19.132, lng: 41.924 },
  { ar: 'بارق', en: 'Bariq', lat: 18.93, lng: 41.93 },
  { ar: 'سراة عبيدة', en: 'Sarat Abidah', lat: 18.089, lng: 43.132 },
  { ar: 'تثليث', en: 'Tathlith', lat: 19.532, lng: 43.52 },
  { ar: 'سبت العلاية', en: 'Sabt Al Alayah', lat: 19.577, lng: 41.964 },
  { ar: 'صبيا', en: 'Sabya', lat: 17.149, lng: 42.625 },
  { ar: 'أبو عريش', en: 'Abu Arish', lat: 16.969, lng: 42.833 },
  { ar: 'صامطة', en: 'Samtah', lat: 16.596, lng: 42.944 },
  { ar: 'الدرب', en: 'Ad Darb', lat: 17.723, lng: 42.253 },
  { ar: 'ضمد', en: 'Damad', lat: 17.104, lng: 42.782 },
  { ar: 'فيفاء', en: 'Faifa', lat: 17.281, lng: 43.137 },
  { ar: 'فرسان', en: 'Farasan', lat: 16.702, lng: 42.118 },
  { ar: 'حبونا', en: 'Habuna', lat: 17.847, lng: 44.021 },
];

export function searchCities(searchText) {
  return SAUDI_CITIES.filter(({ ar, en, aliases = '' }) =>
    [ar, en, aliases].some((name) => matchesSearchText(name, searchText)),
  );
}

/** Returns the city whose Arabic or English name is `name`, or undefined. */
export function findCityByName(name) {
  const searchKey = normalizeSearchText(name);
  return SAUDI_CITIES.find(({ ar, en }) => [ar, en].map(normalizeSearchText).includes(searchKey));
}

/** Returns a listed city's name in `language`, and any other `name` unchanged. */
export function translateCityName(name, language) {
  return findCityByName(name)?.[language] ?? name;
}
