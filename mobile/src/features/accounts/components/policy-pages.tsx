import { Card, Heading, Screen, Text } from '@/ui';

const TERMS = {
  'A place to meet, not a store':
    'Neighborhood Marketplace lets people in the United States list goods for one another. It is not a party to any sale, trade or plot agreement. It handles no money and takes no cut.',
  'Sellers follow their own laws':
    'You are responsible for the food, labeling, permit and tax laws where you live. A review by a moderator is no inspection, and no promise that something is safe or legal.',
  'No abuse':
    'Harassment, threats, scams, spam and prohibited goods are forbidden. Moderators can remove what you post and suspend your account. They tell you why, and you can appeal.',
  'What you post':
    'Your words and photos stay yours. You allow the marketplace to store them and show them to other members. Post only what you have the right to post.',
  'AI drafts':
    'A draft, a price or an answer from the AI can be wrong. Nothing is published or changed until you confirm it.',
};

const PRIVACY = {
  'What neighbors see':
    'Your display name, your Market and your listings, with a town and an approximate point. They never see your email, your exact location or whom you follow.',
  'What moderators see':
    'Your email, listings that await review, and permits. They read a conversation only when one of its two people reports it, and each reading is logged. Nobody is told who reported them.',
  'Your location':
    'Sharing it is optional, and it is read only while the app is open. It is rounded to about half a mile before it leaves your device. The pin of a pickup spot or a delivery is rounded as it reaches the server, so no exact point is stored.',
  Addresses: 'A delivery address reaches the seller only after they accept your order, in your private chat.',
  Photos:
    'Location and other metadata are removed from photos before upload, and again on the server. Only you can see a draft and its photos.',
  'No tracking':
    "There are no ads and no analytics. The AI runs on the marketplace's own server, unless its operator has connected another. The operator can read the database. On a phone, the map is drawn by Apple or Google.",
  Leaving:
    'Delete Account, in Settings, erases your records and files. The people you dealt with keep their own messages and Notebook amounts. Earlier backups, and copies that others saved, are beyond its reach.',
};

function Policy({ title, parts }: { title: string; parts: Record<string, string> }) {
  return (
    <Screen title={title}>
      {Object.entries(parts).map(([heading, text]) => (
        <Card key={heading} className="gap-2">
          <Heading>{heading}</Heading>
          <Text variant="callout" tone="second">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

export const TermsPage = () => <Policy title="Terms" parts={TERMS} />;
export const PrivacyPage = () => <Policy title="Privacy" parts={PRIVACY} />;
