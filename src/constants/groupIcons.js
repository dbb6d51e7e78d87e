import { faAppleWhole } from '@fortawesome/free-solid-svg-icons/faAppleWhole';
import { faBaby } from '@fortawesome/free-solid-svg-icons/faBaby';
import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBicycle } from '@fortawesome/free-solid-svg-icons/faBicycle';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faBrain } from '@fortawesome/free-solid-svg-icons/faBrain';
import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faBroom } from '@fortawesome/free-solid-svg-icons/faBroom';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCartShopping } from '@fortawesome/free-solid-svg-icons/faCartShopping';
import { faCode } from '@fortawesome/free-solid-svg-icons/faCode';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faDumbbell } from '@fortawesome/free-solid-svg-icons/faDumbbell';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faFutbol } from '@fortawesome/free-solid-svg-icons/faFutbol';
import { faGamepad } from '@fortawesome/free-solid-svg-icons/faGamepad';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faGraduationCap } from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { faLaptop } from '@fortawesome/free-solid-svg-icons/faLaptop';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMountainSun } from '@fortawesome/free-solid-svg-icons/faMountainSun';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faPenNib } from '@fortawesome/free-solid-svg-icons/faPenNib';
import { faPersonRunning } from '@fortawesome/free-solid-svg-icons/faPersonRunning';
import { faPersonSwimming } from '@fortawesome/free-solid-svg-icons/faPersonSwimming';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faSmoking } from '@fortawesome/free-solid-svg-icons/faSmoking';
import { faSpa } from '@fortawesome/free-solid-svg-icons/faSpa';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faStethoscope } from '@fortawesome/free-solid-svg-icons/faStethoscope';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTrain } from '@fortawesome/free-solid-svg-icons/faTrain';
import { faTv } from '@fortawesome/free-solid-svg-icons/faTv';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import { faWineGlass } from '@fortawesome/free-solid-svg-icons/faWineGlass';

/** Groups store these keys, so a key is never renamed or removed. */
export const GROUP_ICONS = {
  mugHot: faMugHot,
  utensils: faUtensils,
  glassWater: faGlassWater,
  appleWhole: faAppleWhole,
  wineGlass: faWineGlass,
  briefcase: faBriefcase,
  laptop: faLaptop,
  code: faCode,
  envelope: faEnvelope,
  users: faUsers,
  personRunning: faPersonRunning,
  personWalking: faPersonWalking,
  bicycle: faBicycle,
  dumbbell: faDumbbell,
  personSwimming: faPersonSwimming,
  futbol: faFutbol,
  bed: faBed,
  moon: faMoon,
  spa: faSpa,
  heart: faHeart,
  pills: faPills,
  faceSmile: faFaceSmile,
  brain: faBrain,
  bookOpen: faBookOpen,
  graduationCap: faGraduationCap,
  penNib: faPenNib,
  language: faLanguage,
  music: faMusic,
  palette: faPalette,
  camera: faCamera,
  gamepad: faGamepad,
  tv: faTv,
  house: faHouse,
  broom: faBroom,
  cartShopping: faCartShopping,
  wallet: faWallet,
  baby: faBaby,
  paw: faPaw,
  seedling: faSeedling,
  mountainSun: faMountainSun,
  car: faCar,
  train: faTrain,
  plane: faPlane,
  phone: faPhone,
  screwdriverWrench: faScrewdriverWrench,
  star: faStar,
  sun: faSun,
  droplet: faDroplet,
  stethoscope: faStethoscope,
  smoking: faSmoking,
};
