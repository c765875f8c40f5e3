import { useLocalSearchParams } from 'expo-router';
import { EditListingPage } from '@/features/listings';

export default function EditListing() {
  return <EditListingPage id={useLocalSearchParams<{ id: string }>().id} />;
}
