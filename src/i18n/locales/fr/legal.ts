export const legal = {
  title: 'Informations légales',
  termsTitle: 'Conditions d’utilisation',
  privacyTitle: 'Confidentialité',
  terms: {
    summary: 'Votre carnet vous appartient. L’abonnement permet de le compléter.',
    account: {
      title: 'Votre compte',
      body: 'Vous vous connectez avec un code envoyé à votre adresse e-mail. Quiconque a accès à cette boîte peut ouvrir votre carnet\u00A0: protégez-la bien.',
    },
    trial: {
      title: 'Le mois offert',
      body: 'Votre premier abonnement commence par un mois offert, une fois par compte de la boutique. La formule choisie débute à la fin de ce mois, sauf si vous résiliez au moins 24 heures avant.',
    },
    renewal: {
      title: 'Paiement et résiliation',
      body: 'Votre boutique d’applications facture le prix affiché et renouvelle votre formule chaque mois, tous les 3 mois ou chaque année. Pour y mettre fin, résiliez depuis votre compte de la boutique au moins 24 heures avant le renouvellement. La boutique gère aussi les remboursements. Supprimer l’application ou votre compte ne résilie pas l’abonnement.',
    },
    expiry: {
      title: 'À la fin de l’abonnement',
      body: 'Vous pouvez terminer une session en cours, et consulter et exporter votre carnet. Vous ne pouvez ni commencer de session ni modifier les anciennes, et les nouvelles modifications ne sont sauvegardées qu’après un réabonnement.',
    },
    content: {
      title: 'Vos données et vos photos',
      body: 'Elles restent à vous. Vous nous autorisez à les stocker et à les copier sur vos appareils, rien de plus.',
    },
    limits: {
      title: 'Minuteurs et prévisions',
      body: 'Le mode silencieux, l’économie d’énergie ou une batterie vide peuvent retarder une alerte ou la rendre muette. Les prévisions et les indices d’activité sont des estimations, pas des consignes de sécurité. Vous êtes responsable de vos cannes, de votre carte de pêche et du respect du règlement des lieux.',
    },
  },
  privacy: {
    summary: 'Vos spots restent secrets. Ni publicité, ni pistage, ni profil public.',
    stored: {
      title: 'Ce que nous conservons',
      body: 'Votre adresse e-mail, vos dates d’inscription et de connexion, et votre carnet\u00A0: spots et leurs coordonnées, sessions, cannes, approches, touches, prises, remarques, photos, météo et réglages. Il est conservé sur votre téléphone et sauvegardé sur notre serveur. Les autres pêcheurs ne le voient pas. Il n’est pas chiffré de bout en bout.',
    },
    signIn: {
      title: 'Connexion',
      body: 'Votre adresse e-mail est transmise à notre prestataire de messagerie pour l’envoi du code. Contre les abus, nous comptons les demandes de code par adresse e-mail et par adresse IP, et gardons ces totaux environ un jour.',
    },
    location: {
      title: 'Votre position',
      body: 'Elle n’est utilisée que lorsque l’application est ouverte, et seulement avec votre accord. Elle ne parvient à notre serveur que si vous l’enregistrez comme spot. La carte est fournie avec l’application et affichée par le logiciel de cartographie d’Apple ou de Google, selon leurs règles de confidentialité.',
    },
    weather: {
      title: 'Météo',
      body: 'Notre serveur arrondit la position d’un spot à environ 5 km avant d’interroger le service météo. Ce service ne sait jamais qui vous êtes ni où vous pêchez exactement.',
    },
    photos: {
      title: 'Photos et partage',
      body: 'Les données de localisation sont retirées d’une photo dès son ajout. Une image partagée ne contient jamais de coordonnées, et ne nomme le spot que si vous l’activez.',
    },
    payments: {
      title: 'Paiements',
      body: 'Votre boutique d’applications encaisse le paiement. Nous ne voyons jamais votre carte ni vos données de facturation.',
    },
    deletion: {
      title: 'Export et suppression',
      body: 'Dans Réglages, vous pouvez exporter votre carnet ou supprimer votre compte, avec ou sans abonnement. La suppression efface votre adresse, votre carnet et vos photos de notre serveur et de ce téléphone. Elle n’efface pas les copies présentes sur vos autres appareils ni dans les sauvegardes antérieures.',
    },
  },
} as const;
