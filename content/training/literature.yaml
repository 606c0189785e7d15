tables:
  plot-moments:
    columns: tale | moment | stage
    rows: |
      Cinderella | an invitation to the ball arrives | Inciting incident
      Cinderella | she flees at midnight, still unknown | Rising action
      Cinderella | the slipper is tried on her foot | Climax
      Cinderella | she settles into life at the palace | Resolution
      The Tortoise and the Hare | the tortoise challenges the hare to a race | Inciting incident
      The Tortoise and the Hare | the hare, far ahead, lies down for a nap | Rising action
      The Tortoise and the Hare | the hare sprints for the line, just too late | Climax
      Jack and the Beanstalk | Jack swaps the family’s cow for beans | Inciting incident
      Jack and the Beanstalk | Jack climbs back up for a second theft | Rising action
      Jack and the Beanstalk | Jack swings the axe as the giant climbs down | Climax
      Jack and the Beanstalk | Jack and his mother live in comfort | Resolution
      The Three Little Pigs | the pigs are sent out to make their own homes | Inciting incident
      The Three Little Pigs | the second house is blown down | Rising action
      The Three Little Pigs | the wolf comes down the chimney of the last house | Climax
      The Three Little Pigs | life goes on safely in the brick house | Resolution
      Hansel and Gretel | the parents decide to leave the children in the forest | Inciting incident
      Hansel and Gretel | the witch checks each day whether Hansel is fatter | Rising action
      Hansel and Gretel | Gretel shoves the witch into the oven | Climax
      Hansel and Gretel | the children live with their father, hungry no more | Resolution
      Little Red Riding Hood | the girl is sent off to her sick grandmother | Inciting incident
    notes:
      Inciting incident: The inciting incident disturbs ordinary life and raises the story’s question.
      Rising action: The rising action brings gains and setbacks that keep the question open.
      Climax: The climax is the moment that answers the story’s question.
      Resolution: The resolution shows the new ordinary life.
  obstacles:
    columns: story | obstacle
    rows: |
      A spider wants the sky god’s stories, but their owner sets a huge price. | Another character
      A cook wants the prize, but her rival hides her knives. | Another character
      A boy wants his kite back, but a neighbour refuses to return it. | Another character
      A detective wants the truth, but the thief lays false trails. | Another character
      A turtle wants his dinner, but his host keeps sending him off to wash. | Another character
      A sailor wants to reach home, but a storm snaps her mast. | Nature
      A farmer wants a harvest, but the rains never come. | Nature
      A climber wants the summit, but an avalanche blocks the route. | Nature
      A nurse must reach a village, but the river is in flood. | Nature
      A trader must cross the desert, but the wells are dry. | Nature
      A singer wants to perform, but she dreads being looked at. | The hero’s own mind
      A man wants his brother back, but he is too proud to apologise. | The hero’s own mind
      A spider could enjoy one feast, but his greed makes him try for them all. | The hero’s own mind
      A pupil wants to confess, but shame keeps her silent. | The hero’s own mind
      A painter wants to finish, but he doubts every stroke. | The hero’s own mind
      A girl wants to study medicine, but the law admits only men. | Society’s rules
      Two people want to marry, but custom forbids a match across ranks. | Society’s rules
      A poet wants readers, but books in her language are banned. | Society’s rules
      A smith’s son wants to dance, but every son must take his father’s trade. | Society’s rules
      A worker wants a vote, but only landowners have one. | Society’s rules
    notes:
      Another character: When someone else’s wishes block the goal, the hero must outwit or win over that person.
      Nature: Weather and landscape want nothing, so the hero can only endure or adapt.
      The hero’s own mind: When a fear or flaw blocks the goal, the hero has to change.
      Society’s rules: When law or custom blocks the goal, there is no single opponent to beat.
  gestures:
    columns: action | trait
    rows: |
      Gives away her breakfast | Generous
      Checks his reflection in every window | Vain
      Reuses one tea bag all week, though rich | Miserly
      Jabs the lift button again and again | Impatient
      Takes the clock apart to see inside | Curious
      Walks back to return extra change | Honest
      Rehearses “hello” but never says it | Shy
      Steps between the bully and the child | Brave
      Hurls the board after losing a game | Hot-tempered
      Mentions his medal to every stranger | Boastful
      Credits the team for her own idea | Modest
      Hunts for the glasses on his head | Absent-minded
      Lines up her pencils by length | Orderly
      Keeps to his route though the map disagrees | Stubborn
      Sniffs the tea that her host has poured | Suspicious
      Calls his sister upstairs to pass the remote | Lazy
      Visits her disgraced friend every week | Loyal
      Buys a bridge from a man in the street | Gullible
      Packs a picnic despite the black clouds | Optimistic
      Cannot bear to look at his friend’s trophy | Envious
    similar:
      - Vain | Boastful
      - Generous | Modest
      - Impatient | Hot-tempered
      - Curious | Suspicious
      - Brave | Loyal
      - Stubborn | Optimistic | Gullible
  settings:
    columns: detail | mood
    rows: |
      Every door in the corridor is locked from the outside. | Menace
      The dogs all stop barking at the same moment. | Menace
      Fresh footprints circle the tent. | Menace
      Something scrapes slowly along the cellar wall. | Menace
      The villagers bar their shutters as the sun goes down. | Menace
      Soup murmurs on the stove while the cat sleeps. | Comfort
      Dry socks wait on the warm hearth. | Comfort
      Lamplight falls on a deep chair and a quilt. | Comfort
      The kitchen smells of the same bread as always. | Comfort
      A hammock sways in the shade of the mango tree. | Comfort
      A pale square on the wall shows where her portrait hung. | Sadness
      The last leaves drop on the closed-down bandstand. | Sadness
      His chair is still at the table, and nobody moves it. | Sadness
      Weeds have covered the garden that they planted together. | Sadness
      Rain blurs the ink on a farewell note. | Sadness
      Drums start up and lanterns flare along the street. | Excitement
      Flags snap on the mast as the ropes are cast off. | Excitement
      The whole stadium rises to its feet. | Excitement
      Fairground lights whirl above the shouting crowd. | Excitement
      The orchestra tunes up and the curtain twitches. | Excitement
    notes:
      Menace: Details that hint at an unseen danger create menace.
      Comfort: Warmth, rest and familiar things create comfort.
      Sadness: Traces of something lost create sadness.
      Excitement: Noise, movement and things about to begin create excitement.
  narrators:
    columns: sentence | viewpoint
    rows: |
      I had no idea why my friend was measuring the carpet. | First person
      We waited by the gate, and my hands would not keep still. | First person
      She smiled, though I never learned at what. | First person
      My brother swore that he was innocent, and I believed him. | First person
      The captain told me nothing that night. | First person
      He opened the letter, and I watched his face turn grey. | First person
      At the border they took our only photograph. | First person
      Ravi told himself that the noise was only the wind. Or was it? | Limited third person
      The clerk looked bored, Zara thought, or perhaps just tired. | Limited third person
      Mei wondered whether he was angry. His face told her nothing. | Limited third person
      Omar hoped that the guard was asleep, but he could not be sure. | Limited third person
      To Ana, the strangers seemed to be whispering about her. | Limited third person
      Kofi heard a click behind the door. What were they doing? | Limited third person
      Lena searched her aunt’s eyes and could only guess. | Limited third person
      Mei feared that he was angry. He, in fact, was longing to apologise. | All-knowing narrator
      Neither sister knew that each had the same secret plan. | All-knowing narrator
      The king dreamed of war, while far away a shepherd dreamed of him. | All-knowing narrator
      Omar thought it a bargain, and so, privately, did the seller. | All-knowing narrator
      Jun believed that the train was late. Its driver knew that it would never come. | All-knowing narrator
      Nobody in the town suspected what the spring would bring. | All-knowing narrator
    notes:
      First person: A first-person narrator is in the story and can tell only what “I” know.
      Limited third person: Limited third person says “he” or “she” but stays inside one mind.
      All-knowing narrator: An all-knowing narrator tells us what no single character could know.
  classics:
    columns: figure | work | role
    rows: |
      Enkidu | The Epic of Gilgamesh | the wild man who becomes the king’s friend
      Utnapishtim | The Epic of Gilgamesh | the survivor of the flood
      The one-eyed Cyclops | The Odyssey | the giant whom the hero blinds
      Calypso | The Odyssey | the goddess who holds the hero for seven years
      Sita | The Ramayana | the wife carried off to Lanka
      Bharata | The Ramayana | the brother who sets sandals on the throne
      Kaikeyi | The Ramayana | the queen who demands the hero’s exile
      Ravana | The Ramayana | the ten-headed king
      Grendel | Beowulf | the monster who raids the hall
      Hrothgar | Beowulf | the king of the Danes
      Wiglaf | Beowulf | the follower who stays to face the dragon
      Lady Murasaki | The Tale of Genji | the prince’s great love
      Shahrazad | The Thousand and One Nights | the teller of the tales
      King Shahriyar | The Thousand and One Nights | the listener in the frame story
      Sumanguru | The epic of Sunjata | the sorcerer-king
      The Hero Twins | The Popol Vuh | the pair who outwit the lords of death
      One Death | The Popol Vuh | a lord of the underworld
      The Monkey King | Journey to the West | the pilgrim who stands for the restless mind
      Pigsy | Journey to the West | the pilgrim who stands for appetite
      Sancho Panza | Don Quixote | the down-to-earth squire
  sound-effects:
    columns: phrase | device
    rows: |
      big brown bears | Alliteration
      wild wet wind | Alliteration
      dark deep dungeon | Alliteration
      four fat fish | Alliteration
      mild May moon | Alliteration
      long low lane | Alliteration
      tall tin tower | Alliteration
      soft sad song | Alliteration
      red rough rope | Alliteration
      pale pink pearl | Alliteration
      slow old road | Assonance
      deep green sea | Assonance
      high white sky | Assonance
      pale grey lake | Assonance
      cool blue moon | Assonance
      thin mist lifts | Assonance
      black cat ran | Assonance
      ten red bells | Assonance
      loud brown owl | Assonance
      dull drum thuds | Assonance
    notes:
      Alliteration: Alliteration repeats an opening consonant sound
      Assonance: Assonance repeats a vowel sound among different consonants
  stagecraft:
    columns: scene | device
    rows: |
      Romeo mourns Juliet, while we know that she is only asleep. | dramatic irony
      The Capulets plan Juliet’s wedding, and we know that she is already married. | dramatic irony
      Duncan admires the castle where we know that his murder is planned. | dramatic irony
      Oedipus curses the unknown killer, and we know that it is himself. | dramatic irony
      Olivia woos a young man who we know is Viola. | dramatic irony
      Left alone, Hamlet rages aloud at his own delay. | soliloquy
      Macbeth, by himself, talks through his reasons for sparing the king. | soliloquy
      Juliet, alone with the potion, speaks her fears. | soliloquy
      Brutus paces his orchard and argues with himself. | soliloquy
      On an empty stage, Viola thinks aloud about her tangled position. | soliloquy
      Oedipus at last understands whose son he is. | recognition
      Viola and Sebastian each realise that the other is their lost twin. | recognition
      The king sees his ring and suddenly remembers Shakuntala. | recognition
      Orsino learns that his page is a woman. | recognition
      Jocasta grasps who her husband really is. | recognition
      A wife says “The door is open”, and means that the marriage is over. | subtext
      Two old friends discuss the weather, and both mean goodbye. | subtext
      A father says “Take a coat”, because he cannot say that he loves her. | subtext
      A guest says “What a brave colour”, and everyone feels the insult. | subtext
      Two brothers argue over a teapot, but really over who was loved more. | subtext
    notes:
      dramatic irony: In dramatic irony, the audience knows something that a character does not.
      soliloquy: In a soliloquy, a character speaks private thoughts aloud.
      recognition: Recognition is a character’s passage from ignorance to knowledge.
      subtext: Subtext is what characters mean but do not say.
  novels:
    columns: work | date | feature
    rows: |
      Swift’s Gulliver’s Travels | 1726 | a satire on travel books and politics
      Swift’s A Modest Proposal | 1729 | a satire with a straight face
      Austen’s Pride and Prejudice | 1813 | a comedy of manners
      Austen’s Emma | 1815 | early free indirect discourse
      Mary Shelley’s Frankenstein | 1818 | a Romantic tale of nested narrators
      Mary Shelley’s The Last Man | 1826 | a Romantic tale of a future plague
      Dickens’s David Copperfield | 1850 | a Victorian life story
      Dickens’s Great Expectations | 1861 | a Victorian novel of growing up
      George Eliot’s Silas Marner | 1861 | Victorian realism in a village
      Dostoevsky’s Crime and Punishment | 1866 | a novel of competing voices
      George Eliot’s Middlemarch | 1872 | Victorian realism with many plots
      Dostoevsky’s The Brothers Karamazov | 1880 | a family of competing voices
      Machado de Assis’s Quincas Borba | 1891 | an ironic novel of Rio society
      Machado de Assis’s Dom Casmurro | 1899 | a Brazilian unreliable narrator
      Joyce’s Dubliners | 1914 | early modernist stories
      Kafka’s The Metamorphosis | 1915 | the modernist deadpan fantastic
      Joyce’s Ulysses | 1922 | a modernist single day
      Kafka’s The Trial | 1925 | a modernist nightmare, calmly told
      Woolf’s Mrs Dalloway | 1925 | modernist stream of consciousness
      Woolf’s To the Lighthouse | 1927 | modernist narration that flows between minds
templates:
  stage-of-the-plot:
    lesson: plot-arc-in-cinderella
    table: plot-moments
    tap: In *{tale}*, {moment}. Which part of the plot is that?
    answer: stage
    hint: Does this moment raise the story’s question, keep it open, answer it or follow the answer?
    why: '{note}'
  build-an-arc:
    lesson: plot-arc-in-cinderella
    values:
      hero: [Amara, Kenji, Ines, Tariq]
      start | middle | peak | close | question:
        - finds the village well dry | digs in three places and fails | strikes water with the last spade | tends a green garden | find water
        - is entered for a contest by mistake | scrapes through the early rounds | plays the deciding game | dusts the cup each Sunday | win
        - sees that the goat has vanished | follows tracks that lead nowhere | hauls the goat off a cliff ledge | sleeps soundly behind a mended fence | get the goat back
        - is blamed for a theft | questions witnesses who will not talk | unmasks the real thief in court | is greeted warmly in the market again | be cleared
        - is swept out to sea | signals to ships that sail past | steers through the reef to the beach | tells the tale for years afterwards | get home
        - inherits a failing bakery | tries recipes that nobody buys | wins the order that saves the shop | opens each day to a queue | save the bakery
    sort: Arrange these moments into a story arc.
    items:
      '{hero} {start}': 1
      '{hero} {middle}': 2
      '{hero} {peak}': 3
      '{hero} {close}': 4
    separation: 1
    ends: [Inciting incident, Resolution]
    hint: Find what disturbs ordinary life, and then what settles the matter.
    why: The opening asks whether {hero} will {question}. Setbacks keep that open, the climax answers it, and a new ordinary life follows.
  find-the-obstacle:
    lesson: goal-and-conflict-in-anansi-tales
    table: obstacles
    tap: '{story} What stands in the way?'
    answer: obstacle
    hint: Ask what would have to be different for the goal to be easy.
    why: '{note}'
  show-the-trait:
    lesson: indirect-characterisation-in-little-women
    table: gestures
    match: Match each action to the trait that it shows.
    item: action
    answer: trait
    hint: Imagine seeing a stranger do each thing. What would you conclude?
    why: A writer who shows an action lets readers work out the trait for themselves.
  mood-of-a-setting:
    lesson: setting-and-mood-in-dracula
    table: settings
    tap: '“{detail}” Which mood does this detail build?'
    answer: mood
    hint: Put yourself in the scene, and ask what the detail implies.
    why: '{note}'
  who-is-telling:
    lesson: point-of-view-in-sherlock-holmes
    table: narrators
    tap: '“{sentence}” What is the point of view?'
    answer: viewpoint
    hint: Check the pronouns, then count the minds that you can see into.
    why: '{note}'
  who-belongs-where:
    lesson: don-quixote-and-parody
    table: classics
    match: Match each figure to the work in which they appear.
    item: figure
    answer: work
    hint: The sound of a name often points to its part of the world.
    why: '**{figure}**: {role}.'
  hear-the-echo:
    lesson: alliteration-and-assonance-in-poe
    table: sound-effects
    tap: Say “{phrase}” aloud. Which device links all three words?
    answer: device
    hint: Listen for whether the echo is at the start of the words or inside them.
    why: '{note}, as in “{phrase}”.'
  name-the-device:
    lesson: subtext-in-a-dolls-house
    table: stagecraft
    gap: '{scene} This is an example of ___.'
    answer: device
    hint: Ask who knows what, and whether it is said aloud.
    why: '{note}'
  novels-in-order:
    lesson: stream-of-consciousness-in-mrs-dalloway
    table: novels
    timeline: Put these works in the order in which they appeared.
    item: work
    answer: date
    separation: 45
    hint: If a title is new to you, go by when its author was writing.
    why: '**{work}**: {feature}.'
  word-rate:
    lesson: stylometry-and-distant-reading
    values:
      word: [upon, while, very, which]
      a: 1 to 9
      b: 1 to 9
      rate: 1 to 9
      size: [2, 3, 4, 6]
      author: "abs(rate - a) < abs(rate - b) ? 'Okafor' : 'Lindqvist'"
    require: abs(a - b) >= 4 and min(abs(rate - a), abs(rate - b)) <= 1
    tap: In every 1000 words, Okafor uses “{word}” {a} [time/times] and Lindqvist {b} [time/times]. An unsigned essay of {size * 1000} words uses it {rate * size} times. Whom does this clue favour?
    answer: '{author}'
    options:
      Okafor: Okafor would be expected to use it about {a * size} times.
      Lindqvist: Lindqvist would be expected to use it about {b * size} times.
    hint: Compare rates, not raw counts.
    why: The essay’s rate is {rate} in every 1000 words, closer to {author}’s. A real study would combine many such words.
  syllables-in-a-poem:
    lesson: iambs-and-trochees-in-blake
    values: { foot | pattern: [iambs | a light syllable and then a stressed one, trochees | a stressed syllable and then a light one], feet: 3 to 5, lines: 4 to 24 by 2 }
    estimate: A poem has {lines} lines, each made of {feet} complete {foot}. How many syllables is that in all?
    answer: lines * feet * 2
    unit: syllables
    hint: Say a single foot aloud and count its syllables, then build up to a line.
    why: Each foot is {pattern}, so a line has {feet * 2} syllables, and {lines} × {feet * 2} = {answer}.
  time-a-ballad:
    lesson: ballad-stanza-in-the-ancient-mariner
    values: { stanzas: 3 to 15, tempo: [60, 80, 120] }
    estimate: You recite {stanzas} ballad stanzas at {tempo} beats a minute, keeping the silent beat after each short line. How many seconds does it take?
    answer: stanzas * 16 * 60 / tempo
    unit: s
    hint: Count the beats in a stanza’s long and short lines, and add its silences.
    why: A stanza has 4 + 3 + 4 + 3 spoken beats and two silent ones, making 16. That is {stanzas * 16} beats of {60 / tempo} s each, or {answer} s.
