takeaway: Words travel with the things that they name, so the form of a loanword can reveal the route by which the thing arrived.
keywords: [loanword, borrowing, tea, chai, trade routes, sugar, chocolate, foreign words]
steps:
  two-teas:
    title: Two words for one drink
    text: Listen to the word for tea in four languages. Most languages use one of the two types that you hear. Both come from China. Why would there be two?
    audio:
      - { label: Dutch, alt: tay, say: thee, language: nl-NL }
      - { label: Russian, alt: chai, say: чай, language: ru-RU }
      - { label: French, alt: tay, say: thé, language: fr-FR }
      - { label: Hindi, alt: chaai, say: चाय, language: hi-IN }
    reveal: They left by different doors. Most of China says something like *cha*, but the coast of Fujian says *te*.
  routes:
    text: A word taken from another language is a **loanword**. Caravans carried *cha* overland, and it became *chai* along the way. In the 1600s, Dutch ships bought tea from Fujianese merchants, and sold it around western Europe together with their name for it.
    figure:
      alt: Cha travels overland from inland China to Persia and Russia. Te travels by sea from Fujian, past Java and round Africa, to the Netherlands.
      map:
        region: 42S 28W to 64N 132E
        places: |
          Fujian: 24.5N 118.1E @blue
          Amsterdam: 52.4N 4.9E @blue
          Persia: 33N 53E @orange
          Moscow: 55.8N 37.6E @orange
        routes: |
          34N 109E -> 41N 90E -> 39.6N 67E -> Persia: cha, chai @orange
          34N 109E -> 50N 104E -> 57N 68E -> Moscow @orange
          Fujian -> 10N 112E -> 6S 105.5E -> 26S 70E -> 38S 22E -> 15S 2W -> 14N 22W -> 42N 13W -> Amsterdam: te @blue
  predict:
    tap: Mongolia got its tea by caravan from northern China. Sweden first got it through western Europe's sea trade. Which words would you predict?
    answer: Mongolian *tsai* and Swedish *te*
    wrong:
      Mongolian *te* and Swedish *tsai*: That swaps the routes. The *te* form left China by ship.
      A form of *te* in both: The caravans set out far from the Fujian coast.
      A form of *cha* in both of the languages: Western Europe's main suppliers were the Dutch, who had the coastal word.
    hint: People learn the name from whoever sells them the goods.
    why: The word records the supply chain. Overland customers have the *cha* type, and customers of the Dutch the *te* type.
  portugal:
    tap: The Dutch fetched tea by sea, and say *thee*. The Portuguese fetched it by sea too, yet say *chá*. What is the best explanation?
    answer: They traded at another Chinese port
    wrong:
      They bought their tea from Dutch ships: Then they would have learnt the Dutch word with it.
      They took the word from Spain, next door: Spanish says *té*.
      They made up the same word by chance: A match in both sound and meaning, with direct trade, is no accident.
    hint: Only one stretch of China's coast said *te*.
    why: The Portuguese arrived first, and traded through Macau, where the Cantonese word is *cha*. What counts is whom you buy from.
  sugar:
    title: A word's passport stamps
    text: Some words pass through many hands. Sugar was first refined in India. The craft spread to Persia, then across the Arab world, whose merchants sold sugar to Italy. Each language bent the name to fit its own sounds, and passed it on.
    figure:
      alt: The word travels west from Sanskrit sharkara to Persian shakar, Arabic sukkar, Italian zucchero, French sucre and English sugar.
      map:
        region: 12N 14W to 58N 92E
        places: |
          sharkara: 25N 82E
          shakar: 32N 53E
          sukkar: 30N 31E
          zucchero: 43N 12E
          sucre: 47.5N 2.3E
          sugar: 52.5N 1W
        routes: |
          sharkara -> shakar -> sukkar -> zucchero -> sucre -> sugar @purple
  coffee:
    timeline: Coffee drinking spread from Yemen to the Ottoman capital, then to western Europe, and from there to the Pacific. Order these forms of its name.
    answer:
      Arabic qahwa: 15th century
      Turkish kahve: 16th century
      Dutch koffie: 17th century
      Hawaiian kope: 19th century
    hint: Match each language to a stop on the journey.
    why: Each form is a small step from the one before. The *w* became *v*, then *f*, and finally *p* in Hawaiian, which has no *f*.
  refit:
    text: Borrowers always refit a word. Japanese rarely allows two different consonants together, or any but *n* at the end, so it slips in vowels. English *milk* becomes *miruku*. English does its own refitting, and often drops the *t* from Japanese *tsunami*.
    audio:
      - { label: Milk in Japanese, alt: mee-roo-koo, say: ミルク, language: ja-JP }
  desk:
    gap: Japanese turned *milk* into *miruku*, and *mask* into *masuku*. It turned *desk* into ___.
    answer: desuku
    wrong: [desku, desuk, edesk]
    hint: Every consonant needs a vowel after it.
    why: Both the *s* and the *k* get a vowel, so one English syllable becomes three.
  homelands:
    match: A loanword often comes from the homeland of the thing itself. Match each English word to its source.
    answer:
      tomato: Nahuatl, of Mexico
      kayak: Inuit, of the Arctic
      llama: Quechua, of the Andes
      kangaroo: Guugu Yimithirr, of Australia
      safari: Swahili, of East Africa
    hint: Where would a traveller first have needed each word?
    why: Faced with something new, people usually ask its name and keep it. Swahili had itself borrowed *safari*, a journey, from Arabic.
