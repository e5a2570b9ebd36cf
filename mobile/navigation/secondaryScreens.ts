import { EditProfile } from '@/screens/EditProfile';
import { EventDetail } from '@/screens/EventDetail';
import { EventEditor } from '@/screens/EventEditor';
import { Events } from '@/screens/Events';
import { Favorites } from '@/screens/Favorites';
import { GiftsToBuy } from '@/screens/GiftsToBuy';
import { Liked } from '@/screens/Liked';
import { Occasions } from '@/screens/Occasions';
import { Privacy } from '@/screens/Privacy';
import { ProductDetail } from '@/screens/ProductDetail';
import { Relations } from '@/screens/Relations';
import { Settings } from '@/screens/Settings';
import { SharedList } from '@/screens/SharedList';
import { SharedWithMe } from '@/screens/SharedWithMe';
import { Wishlist } from '@/screens/Wishlist';

/** Every screen but those that the app can start on. */
export const secondaryScreens = {
  EditProfile,
  EventDetail,
  EventEditor,
  Events,
  Favorites,
  GiftsToBuy,
  Liked,
  Occasions,
  Privacy,
  ProductDetail,
  Relations,
  Settings,
  SharedList,
  SharedWithMe,
  Wishlist,
};
