export const legal = {
  title: 'Juridisch',
  termsTitle: 'Voorwaarden',
  privacyTitle: 'Privacy',
  terms: {
    summary: 'Je logboek is van jou. Met een abonnement kun je het aanvullen.',
    account: {
      title: 'Je account',
      body: 'Je logt in met een code die naar je e-mailadres wordt gestuurd. Wie die mailbox kan lezen, kan je logboek openen. Beveilig hem dus goed.',
    },
    trial: {
      title: 'De gratis maand',
      body: 'Je eerste abonnement begint met een gratis maand, één keer per store-account. Daarna gaat het gekozen abonnement in, tenzij je minstens 24 uur van tevoren opzegt.',
    },
    renewal: {
      title: 'Betalen en opzeggen',
      body: 'Je appstore rekent de getoonde prijs af en verlengt je abonnement elke maand, elke 3 maanden of elk jaar. Wil je stoppen, zeg dan minstens 24 uur voor de verlenging op in je store-account. De store regelt ook terugbetalingen. De app of je account verwijderen zegt een abonnement niet op.',
    },
    expiry: {
      title: 'Als een abonnement afloopt',
      body: 'Je kunt een lopende sessie afmaken en je logboek lezen en exporteren. Je kunt geen sessies starten of eerdere bewerken, en nieuwe wijzigingen komen pas in de back-up als je weer een abonnement neemt.',
    },
    content: {
      title: 'Je gegevens en foto’s',
      body: 'Die blijven van jou. Je staat ons toe ze op te slaan en naar je apparaten te kopiëren, meer niet.',
    },
    limits: {
      title: 'Timers en verwachtingen',
      body: 'De stille modus, energiebesparing of een lege batterij kan een alarm vertragen of dempen. Verwachtingen en activiteitsscores zijn schattingen, geen veiligheidsadvies. Je bent zelf verantwoordelijk voor je hengels, je vergunning en het naleven van de regels van het water.',
    },
  },
  privacy: {
    summary:
      'Je stekken blijven geheim. Geen advertenties, geen tracking en geen openbaar profiel.',
    stored: {
      title: 'Wat we bewaren',
      body: 'Je e-mailadres, wanneer je je registreerde en inlogde, en je logboek: stekken met coördinaten, sessies, hengels, setups, aanbeten, vangsten, notities, foto’s, weer en instellingen. Het staat op je telefoon, met een back-up op onze server. Andere vissers kunnen het niet zien. Het is niet end-to-end versleuteld.',
    },
    signIn: {
      title: 'Inloggen',
      body: 'Je e-mailadres gaat naar onze mailprovider om je code te bezorgen. Tegen misbruik tellen we codeaanvragen per e-mailadres en IP-adres, en die aantallen bewaren we ongeveer een dag.',
    },
    location: {
      title: 'Je locatie',
      body: 'Die wordt alleen gebruikt als de app open is, en alleen met jouw toestemming. Ze bereikt onze server pas als je haar als stek opslaat. De kaart zit in de app en wordt getoond door de kaartsoftware van Apple of Google, onder hun privacyvoorwaarden.',
    },
    weather: {
      title: 'Weer',
      body: 'Onze server rondt de positie van een stek af op ongeveer 5 km voordat hij de weerdienst raadpleegt. Die dienst weet nooit wie je bent of waar je precies vist.',
    },
    photos: {
      title: 'Foto’s en delen',
      body: 'Locatiegegevens worden uit een foto verwijderd als je die toevoegt. Een gedeelde afbeelding bevat nooit coördinaten en noemt de stek alleen als je dat aanzet.',
    },
    payments: {
      title: 'Betalingen',
      body: 'Je appstore verwerkt de betaling. Wij zien je kaart- of factuurgegevens nooit.',
    },
    deletion: {
      title: 'Exporteren en verwijderen',
      body: 'In Instellingen kun je je logboek exporteren of je account verwijderen, met of zonder abonnement. Verwijderen wist je adres, logboek en foto’s van onze server en van deze telefoon. Kopieën op je andere apparaten en in eerdere back-ups worden daarbij niet gewist.',
    },
  },
} as const;
