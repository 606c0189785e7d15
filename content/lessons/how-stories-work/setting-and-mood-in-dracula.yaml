takeaway: A writer creates mood by choosing which details of a place you notice and which words describe them.
keywords: [setting, mood, atmosphere, Dracula, Bram Stoker, gothic, castle, description, word choice, horror]
steps:
  arrival:
    title: Nothing has happened yet
    text: In Bram Stoker's *Dracula* (1897), Jonathan Harker arrives at "a vast ruined castle, from whose tall black windows came no ray of light, and whose broken battlements showed a jagged line against the moonlit sky". Which word says that he is afraid?
    reveal: None. The place, or **setting**, creates the feeling, or **mood**, by itself.
  dress-the-castle:
    text: A castle need not be sinister. Start with one that you might visit on holiday, and add Stoker's details one at a time. Each quietly takes away a comfort.
    figure:
      alt: A neat, sunlit castle with glowing windows. "Moonlit sky" turns day to night, with the windows still glowing. "Broken battlements" makes the towers jagged. "No ray of light" turns the windows black.
      drawing:
        height: 204
        sliders:
          detail: { label: Add, stages: [A castle, Moonlit sky, Broken battlements, No ray of light] }
        let:
          windowXs: [86, 86, 154, 154, 224, 224, 120, 190]
          windowYs: [92, 126, 60, 94, 100, 130, 124, 124]
        svg: |
          <rect w=320 h=204 fill="{detail > 0 ? '#46557F' : '#BFE3F7'}"/><circle cx=236 cy=48 r=30 fill="{detail > 0 ? '#E9EDF5' : '#FFDD66'}"/>
          <path d="M0 150 L34 104 L70 150 L250 150 L292 98 L320 132 V204 H0Z" fill="{detail > 0 ? '#343F63' : '#9CC4B0'}"/>
          <g fill="{detail > 0 ? '#272B3F' : '#D9C3A0'}">
            <path if="detail < 2" d="M72 172 V64 h8 v8 h8 v-8 h8 v8 h8 v-8 h8 V108 h8 v-7 h9 v7 h7 V30 h10 v9 h9 v-9 h10 v9 h9 v-9 h10 V108 h8 v-7 h9 v7 h9 V72 h8 v8 h8 v-8 h8 v8 h8 v-8 h8 V172Z"/>
            <path if="detail >= 2" d="M72 172 V60 l9 14 l6 -6 l9 16 l7 -5 l9 14 V110 l10 6 l6 -12 l8 6 V40 l8 -16 l8 20 l8 -8 l9 18 l7 -9 l8 17 V108 l9 9 l8 -11 l9 6 V84 l9 -18 l7 14 l9 -26 l7 16 l8 -8 V172Z"/>
          </g>
          <repeat n=8><path d="M{windowXs[i]} {windowYs[i] + 22} v-16 l6 -7 l6 7 v16Z" fill="{detail > 2 ? '#000000' : '#FFC247'}"/></repeat>
          <path d="M148 172 v-24 a12 12 0 0 1 24 0 v24Z" fill="{detail > 2 ? '#000000' : '#B9772E'}"/>
          <path d="M14 204 L60 168 H262 L308 204Z" fill="{detail > 0 ? '#181B2B' : '#6FA35A'}"/>
  what-each-removes:
    match: Add each detail to the castle. What does it whisper to a traveller?
    figure: dress-the-castle
    answer:
      Moonlit sky: It is too late in the day to turn back
      Broken battlements: This place has been decaying for ages
      No ray of light: Nobody inside is waiting to welcome you
    hint: Compare each picture with the one before, and name what has been lost.
    why: Even a ruin at night looks like shelter while its windows glow. Stoker's most chilling detail is something that is missing.
  loaded-words:
    icon: wind-face
    text: Words bring feelings along with their meanings. On the road, Harker passes "great frowning rocks" while the wind "moaned". Rocks cannot frown. By lending the landscape a face and a voice, Stoker makes it seem to dislike him.
  choose-the-verb:
    gap: You want a cottage to feel threatening. "The house ___ at the end of the lane."
    answer: crouched
    wrong: [nestled, stood, dozed]
    hint: Which word belongs to an animal that is about to spring?
    why: All four put the house in the same spot. "Nestled" and "dozed" make it snug, "stood" is neutral, and "crouched" gives it bad intentions.
  one-forest:
    sort: These sentences describe the same trees. Order them from most comforting to most menacing.
    answer: [The branches sheltered the path, The branches grew above the path, The branches clawed at the path]
    ends: [Comforting, Menacing]
    hint: Ask what the trees seem to want in each.
    why: The facts stay the same while the verb turns the trees from protectors into plain objects, and then into attackers.
  closing-in:
    text: Setting also decides what a character **can do**. Harker leaves the world of trains and timetables for a country inn, then a mountain road. Each stage has fewer people and fewer exits. At last he finds "doors, doors, doors everywhere, and all locked and bolted".
    figure:
      alt: Harker's route runs east from London through Munich and Budapest to a castle in the mountains of Transylvania.
      caption: Stoker never went there. He built his Transylvania from books.
      map:
        region: 41N 5W to 56N 32E
        places: |
          London: 51.5N 0.1W
          Munich: 48.1N 11.6E
          Budapest: 47.5N 19.0E
          Castle: 47.2N 25.2E @castle
        routes: |
          London -> Munich -> 48.2N 16.4E -> Budapest -> 46.8N 23E -> Castle @red
  harkers-diary:
    timeline: Stoker cuts Harker off from help little by little. Order these moments from his journey.
    answer:
      He catches a train in a great city: 1 May
      He sleeps at a small-town inn: 3 May
      A lone driver collects him on a mountain pass: Night of 4 May
      He finds that every way out is locked: 8 May
    hint: At each stage, count the people who could help him.
    why: The world shrinks from a continent to a few rooms. By the time Harker understands his danger, the setting has already trapped him.
  lonely-beach:
    tap: Mood need not be gloomy weather. Which detail makes a sunny, crowded beach in Rio feel lonely?
    answer: Every towel but hers lay beside another
    wrong:
      The sand was hot and very white: This is vivid, but it could belong to a happy day.
      Children ran shrieking in and out of the waves: On its own this suggests fun.
      A dark fin slid along behind the swimmers: That creates dread, which is a different mood.
    hint: What would a lonely person notice?
    why: Any place holds thousands of details. The writer picks the few that someone in that state of mind would see.
