export const legal = {
  title: 'Informacje prawne',
  termsTitle: 'Regulamin',
  privacyTitle: 'Prywatność',
  terms: {
    summary: 'Dziennik należy do Ciebie. Subskrypcja pozwala go uzupełniać.',
    account: {
      title: 'Twoje konto',
      body: 'Logujesz się kodem wysłanym na Twój adres e-mail. Każdy, kto ma dostęp do tej skrzynki, może otworzyć Twój dziennik, więc dobrze ją chroń.',
    },
    trial: {
      title: 'Darmowy miesiąc',
      body: 'Pierwsza subskrypcja zaczyna się od darmowego miesiąca, raz na konto w sklepie. Po tym miesiącu rusza wybrany plan, chyba że anulujesz go co najmniej 24 godziny wcześniej.',
    },
    renewal: {
      title: 'Płatności i anulowanie',
      body: 'Sklep z aplikacjami pobiera podaną cenę i odnawia plan co miesiąc, co 3 miesiące lub co rok. Aby zrezygnować, anuluj plan na koncie w sklepie co najmniej 24 godziny przed odnowieniem. Sklep obsługuje też zwroty. Usunięcie aplikacji lub konta nie anuluje subskrypcji.',
    },
    expiry: {
      title: 'Gdy subskrypcja wygaśnie',
      body: 'Możesz dokończyć trwającą zasiadkę oraz przeglądać i eksportować dziennik. Nie możesz zaczynać zasiadek ani edytować wcześniejszych, a nowe zmiany nie trafiają do kopii zapasowej, dopóki nie wznowisz subskrypcji.',
    },
    content: {
      title: 'Twoje wpisy i zdjęcia',
      body: 'Pozostają Twoje. Pozwalasz nam je przechowywać i kopiować na Twoje urządzenia, nic więcej.',
    },
    limits: {
      title: 'Minutniki i prognozy',
      body: 'Tryb cichy, oszczędzanie energii lub rozładowana bateria mogą opóźnić albo wyciszyć alarm. Prognozy i wyniki aktywności to szacunki, a nie porady dotyczące bezpieczeństwa. Odpowiadasz za swoje wędki, zezwolenie i przestrzeganie regulaminu łowiska.',
    },
  },
  privacy: {
    summary: 'Twoje łowiska pozostają tajemnicą. Bez reklam, śledzenia i publicznego profilu.',
    stored: {
      title: 'Co przechowujemy',
      body: 'Twój adres e-mail, czas rejestracji i logowań oraz dziennik: łowiska ze współrzędnymi, zasiadki, wędki, zestawy, brania, ryby, notatki, zdjęcia, pogodę i ustawienia. Dziennik jest w Twoim telefonie, a jego kopia na naszym serwerze. Inni wędkarze go nie widzą. Nie jest szyfrowany metodą end-to-end.',
    },
    signIn: {
      title: 'Logowanie',
      body: 'Twój adres e-mail trafia do naszego dostawcy poczty, który doręcza kod. Aby zapobiegać nadużyciom, zliczamy prośby o kod według adresu e-mail i adresu IP, a liczby te przechowujemy przez około dobę.',
    },
    location: {
      title: 'Twoja lokalizacja',
      body: 'Jest używana tylko przy otwartej aplikacji i tylko za Twoją zgodą. Trafia na nasz serwer wyłącznie wtedy, gdy zapiszesz ją jako łowisko. Mapa jest częścią aplikacji, a wyświetla ją oprogramowanie Apple lub Google, zgodnie z ich zasadami prywatności.',
    },
    weather: {
      title: 'Pogoda',
      body: 'Nasz serwer zaokrągla położenie łowiska do około 5 km, zanim zapyta serwis pogodowy. Serwis nigdy nie dowiaduje się, kim jesteś ani gdzie dokładnie łowisz.',
    },
    photos: {
      title: 'Zdjęcia i udostępnianie',
      body: 'Dane o lokalizacji są usuwane ze zdjęcia przy jego dodawaniu. Udostępniany obraz nigdy nie zawiera współrzędnych, a nazwę łowiska podaje tylko wtedy, gdy to włączysz.',
    },
    payments: {
      title: 'Płatności',
      body: 'Płatność przyjmuje sklep z aplikacjami. Nigdy nie widzimy Twojej karty ani danych rozliczeniowych.',
    },
    deletion: {
      title: 'Eksport i usuwanie',
      body: 'W Ustawieniach możesz wyeksportować dziennik lub usunąć konto, z subskrypcją lub bez niej. Usunięcie konta kasuje Twój adres, dziennik i zdjęcia z naszego serwera oraz z tego telefonu. Nie kasuje kopii na innych Twoich urządzeniach ani we wcześniejszych kopiach zapasowych.',
    },
  },
} as const;
