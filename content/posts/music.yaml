phone-speaker-missing-bass:
  date: 2026-11-12
  series: Tricks of the ear
  title: You hear bass notes that your phone cannot play
  text: A low note at 100 Hz comes with overtones at 200, 300 and 400. A tiny speaker manages only the overtones. Your brain recognises their spacing and supplies the pitch that must have produced them. Organ builders use the same trick to imitate pipes too big for the church.
  scene: ripples mobile-phone musical-notes
  lesson: harmonic-series
shepard-endless-scale:
  date: 2026-11-13
  series: Tricks of the ear
  title: A scale that climbs for ever and gets nowhere
  text: Play the same rising scale in several octaves at once. Fade the top one out while a new one creeps in at the bottom. Every step goes up, yet after an octave the sound is exactly where it began. Film composers use it for tension that never lets go.
  scene: ripples barber-pole musical-notes
  lesson: octaves-and-keyboard-note-names
speech-turns-into-song:
  date: 2026-11-14
  series: Tricks of the ear
  title: Loop a spoken phrase and it starts to sing
  text: The psychologist Diana Deutsch left a few of her own recorded words repeating, and heard them turn into a melody. Nothing in the sound had changed. Speech always has pitch and rhythm, and once repetition has used up the meaning, your attention can settle on the tune.
  scene: studio speaking-head musical-notes
  lesson: melodic-contour-steps-and-leaps
  also: [psychology]
saxophone-is-woodwind:
  date: 2026-11-01
  quiz: Judged by how it makes its sound, which is the trumpet's closest relative?
  answer: The didgeridoo
  wrong: [The saxophone, The concert flute, The harmonica]
  why: Both are played by buzzing the lips into a tube, and that matters far more than the material. A saxophone is made of brass but sounds by a cane reed, so it counts as woodwind.
  scene: stage trumpet
  lesson: didgeridoo-rhythmic-drone
treble-clef-is-letter-g:
  date: 2026-11-04
  title: The treble clef is a very fancy letter G
  text: Medieval scribes wrote a plain letter on one line of the staff to say which note it stood for. Centuries of quick copying added the loops. The curl still wraps round the G line, and the bass clef's two dots are what remains of the arms of an F.
  scene: paper game:g-clef black-nib
  lesson: treble-clef-notes
siku-half-a-scale-each:
  date: 2026-11-07
  title: It takes two people to play one Andean panpipe
  text: The siku's scale is split between two rows of pipes, with alternate notes in each, and traditionally each row has its own player. A tune bounces between partners, who breathe in the gaps. That helps beside Lake Titicaca, 3,800 metres up.
  scene: mountains game:pan-flute llama
  lesson: andean-siku-hocket
do-re-mi-from-hymn:
  date: 2026-11-17
  title: Do, re, mi are scraps of a Latin hymn
  text: About a thousand years ago, Guido of Arezzo taught choirboys a hymn whose phrases each began one step higher. Their first syllables were ut, re, mi, fa, sol and la. With those as handles, singers could learn a tune that they had never heard. Ut later became the more singable do.
  scene: paper musical-score church
  lesson: sight-reading-a-melody
warm-hall-flute-sharp:
  date: 2026-11-20
  quiz: A concert hall warms up during the evening. What happens to a flute's pitch?
  answer: It drifts higher
  wrong: [It drifts lower, It stays exactly the same]
  why: Sound travels faster in warm air, so it makes more trips along the tube each second. The metal expands too, but far too little to compensate. Ten degrees adds almost a third of a semitone, which is why players warm their instruments before tuning.
  scene: stage flute thermometer
  lesson: open-and-closed-pipes
piano-means-soft:
  date: 2026-11-23
  title: The piano is named after its party trick
  text: A harpsichord plucks each string about equally hard, however you press. Around 1700 Bartolomeo Cristofori built a keyboard that throws a hammer, so a faster finger makes a louder note. It was described as playing piano e forte, soft and loud. We kept only the soft.
  scene: stage musical-keyboard hammer
  lesson: dynamics-and-articulation
bali-tuned-apart:
  date: 2026-11-26
  title: Balinese instruments are tuned apart on purpose
  text: A gamelan's bronze instruments come in pairs, one pitched a few vibrations a second above the other. Struck together, their waves slip in and out of step, making the sound throb. A piano tuner works to remove that shimmer. In Bali it is what brings the music alive.
  scene: forest game:gong game:xylophone
  lesson: acoustic-beats-and-roughness
twelfth-fret-halfway:
  date: 2026-11-29
  quiz: Where do you press a guitar string to raise its note by exactly one octave?
  answer: Halfway along
  wrong: [An eighth of the way along, A third of the way along, Very near the end]
  why: Half the length vibrates twice as fast, and doubling the frequency is an octave. The next octave needs half of what is left. That is why frets crowd closer together as you go up the neck.
  scene: stage guitar
  lesson: vibrating-strings-mersennes-laws
black-keys-never-clash:
  date: 2026-12-02
  title: It is hard to play a wrong note on the black keys
  text: The five of them form a pentatonic scale, which contains neither of the harshest intervals, the semitone and the tritone. Almost any order sounds like a tune. Such scales turn up from China to Ethiopia to Scotland, and Auld Lang Syne fits on those keys alone.
  scene: studio musical-keyboard smiling-face-with-sunglasses
  lesson: chinese-pentatonic-scale
talking-drum-speaks-tones:
  date: 2026-12-05
  title: A talking drum is not using a code
  text: In Yoruba, the pitch of each syllable is part of the word. A drummer squeezes cords under one arm to tighten the skin, and plays the actual melody of a sentence. Since many words share a tune, drummers use long, familiar phrases that listeners cannot mistake.
  scene: meadow long-drum speech-balloon
  lesson: pitch-high-and-low
  also: [language]
three-minute-song:
  date: 2026-12-08
  quiz: What first fixed the length of a hit record at about three minutes?
  answer: The size of the disc
  wrong: [A broadcasting law, Audience research, A union rule]
  why: One side of a ten-inch record spinning at 78 turns a minute held about that much. Musicians who stretched a number to ten minutes on stage trimmed it for the studio. Radio and jukeboxes grew up round the limit, and the habit outlived it.
  scene: stage singer stopwatch
  lesson: verse-chorus-form
piano-backwards-organ:
  date: 2026-12-11
  title: Played backwards, a piano stops being a piano
  text: Reverse a recording of one note and you hear something like a wheezy organ. All the same frequencies are present. But your ear identifies an instrument largely by how its sound starts and fades, and the piano's signature is a sudden thump followed by a long decay.
  scene: ripples musical-keyboard ear
  lesson: amplitude-envelopes
bach-spells-his-name:
  date: 2026-12-14
  title: Bach could play his own surname
  text: In German, the note B flat is called B, and B natural is called H. So B-A-C-H is a four-note tune. He wove it into the last, unfinished piece of The Art of Fugue, and hundreds of later works have quoted it in tribute.
  scene: paper musical-score fountain-pen
  lesson: semitones-and-accidentals
hemidemisemiquaver-count:
  date: 2026-12-17
  quiz: How many hemidemisemiquavers last as long as one quaver?
  answer: Eight
  wrong: [Three, Six, Sixteen]
  why: Semi, demi and hemi all mean half, in Latin, French and Greek. Each time that composers wanted a faster note, English borrowed another prefix and the symbol gained another flag. Half of a half of a half is an eighth.
  scene: paper musical-note stopwatch
  lesson: note-values-and-rests
tuvan-two-notes-at-once:
  date: 2026-12-21
  series: What a voice can do
  title: One singer, two notes at once
  text: Every sung note contains a ladder of faint overtones. Throat singers in Tuva and Mongolia hold a low drone and shape the tongue until one overtone rings out like a whistle. Small movements pick different rungs, so a melody floats above a note that never changes.
  scene: mountains speaking-head horse
  lesson: harmonic-series
opera-singer-beats-orchestra:
  date: 2026-12-22
  series: What a voice can do
  title: How one tenor is heard over eighty players
  text: He cannot out-shout them. But an orchestra's energy is greatest at around 500 Hz and thins out higher up. By lowering the larynx, a trained singer concentrates sound near 3,000 Hz, where there is little competition and the human ear is at its most sensitive.
  scene: stage person-in-tuxedo violin
  lesson: timbre-and-additive-synthesis
barbershop-chords-ring:
  date: 2026-12-23
  series: What a voice can do
  title: Four singers can be more in tune than any piano
  text: A piano's pitches are fixed compromises, but voices can slide. Barbershop quartets nudge a seventh chord until its frequencies stand exactly as 4, 5, 6 and 7. Their overtones then coincide and reinforce each other, and listeners often hear a fifth voice that nobody is singing.
  scene: stage barber-pole microphone
  lesson: just-intonation-ratios
bugle-changes-note:
  date: 2026-12-27
  quiz: A bugle has no valves or holes. How does its player change note?
  answer: By buzzing the lips faster or slower
  wrong: [By sliding the mouthpiece out, By humming, By squeezing the tube]
  why: A fixed tube rings only at certain frequencies, its harmonics, and the lips choose among them. That leaves about five usable notes. Every military call, from Reveille to the Last Post, is built from the same handful.
  scene: meadow postal-horn
  lesson: harmonic-series
happy-birthday-octave-trap:
  date: 2026-12-30
  title: Why Happy Birthday always goes wrong in line three
  text: The song starts on its lowest note, so people pick a comfortable middle pitch and set off. Then the third “birthday” leaps a whole octave, and half of the room cannot reach it. The cure is to begin lower than feels natural.
  scene: studio birthday-cake musical-notes
  lesson: melodic-contour-steps-and-leaps
rhythm-becomes-pitch:
  date: 2027-01-07
  title: Speed up a rhythm and it turns into a chord
  text: Above about twenty clicks a second, you stop hearing separate beats and hear a note. Now take a drum pattern of three against two and accelerate it. At 300 and 200 clicks a second, it has become a perfect fifth. Harmony is rhythm too fast to count.
  scene: stage drum musical-keyboard
  lesson: west-african-cross-rhythm
didgeridoo-circular-breathing:
  date: 2027-01-17
  quiz: How does a didgeridoo player keep one note going for many minutes?
  answer: By squeezing air from the cheeks
  wrong: [By sucking air back in, By using one lung at a time, By letting the echo fill gaps]
  why: The cheeks act like the bag of a bagpipe. While they push out a stored mouthful to keep the lips buzzing, the player snatches a breath through the nose. Those quick sniffs become part of the rhythm.
  scene: desert musical-notes stopwatch
  lesson: didgeridoo-rhythmic-drone
major-minor-one-note:
  date: 2027-01-26
  title: Major and minor chords have the same ingredients
  text: A major chord is a gap of four semitones with a gap of three on top. A minor chord is three with four on top. The outer notes stay put, and the middle one moves by a single key. That 6% change in one frequency carries the whole change of mood.
  scene: stage performing-arts musical-keyboard
  lesson: triad-qualities
baroque-pitch-lower:
  date: 2027-02-05
  title: The note A used to creep upwards
  text: A tuning fork linked to Handel gives about 423 Hz. Slightly sharper instruments sound more brilliant, so rival orchestras kept edging up, some beyond 450, while singers strained. France fixed the pitch by decree in 1859. Today's 440 was agreed internationally only in 1939.
  scene: stage violin chart-increasing
  lesson: pitch-high-and-low
power-chord-distortion:
  date: 2027-02-14
  title: Why rock guitarists leave a note out of their chords
  text: Distortion adds new frequencies at the sums and differences of those played. Feed it a full chord and the extras clash into mud. Feed it only a root and fifth, in a ratio of two to three, and they line up, even adding an octave below. That is a power chord.
  scene: stage guitar high-voltage
  lesson: just-intonation-ratios
common-time-not-c:
  date: 2027-02-24
  quiz: Music in 4/4 time is often marked with a sign like a C. Where does it come from?
  answer: A broken circle
  wrong: [The word “common”, The Roman numeral, The note middle C]
  why: Medieval musicians called three-part time perfect and marked it with a full circle. Division into two was imperfect, so its circle had a gap. The full circle fell out of use, and English speakers later read the survivor as an initial.
  scene: paper musical-score thinking-face
  lesson: time-signatures
bulgarian-beats-unequal:
  date: 2027-03-05
  title: Bulgarian dancers do not count to seven
  text: The rachenitsa is written with seven fast pulses in a bar, which looks fearsome. Dancers simply feel three beats, one of them stretched, as quick, quick, slow. Say “apple, apple, pineapple” over and over with even syllables and you already have it.
  scene: mountains red-apple pineapple
  lesson: balkan-additive-metre
bass-strings-wrapped:
  date: 2027-03-15
  title: Without a trick, a piano would not fit in your house
  text: Each octave down doubles a string's length, if nothing else changes. Starting from five centimetres at the top, seven octaves would need more than six metres. So makers wind the bass strings with copper. Extra mass slows the vibration while leaving the wire flexible.
  scene: studio game:grand-piano straight-ruler
  lesson: vibrating-strings-mersennes-laws
harmonica-wrong-key-blues:
  date: 2027-03-24
  title: Blues players pick a harmonica in the wrong key
  text: The instrument was designed for European folk tunes. For a song in G, blues musicians take one in C. That supplies the flattened seventh, and puts the main notes on the in-breath, where they can be bent downwards into a wail. Its makers never intended any of it.
  scene: ripples musical-notes blue-heart
  lesson: blue-notes-and-swing
clarinet-lower-than-flute:
  date: 2027-04-03
  quiz: You blow across an open tube, then seal its far end and blow again. What happens to the note?
  answer: It drops about an octave
  wrong: [It rises about an octave, It drops a semitone, It stays the same but softer]
  why: In a sealed tube, a pulse of air must travel the length four times before the pattern repeats, instead of twice. That is why a clarinet, closed by its reed, reaches far lower than a flute of similar size.
  scene: lab test-tube wind-face
  lesson: open-and-closed-pipes
steelpan-from-oil-drums:
  date: 2027-04-12
  title: A ban on drums led to a new instrument
  text: Colonial Trinidad restricted Carnival drumming in the 1880s. Players turned to bamboo, then to tins and oil barrels, and noticed that dents changed the pitch. Each hammered patch of a steelpan vibrates on its own, with the bigger ones lower, so one barrel can hold a whole scale.
  scene: coast oil-drum musical-notes
  lesson: pitch-high-and-low
tresillo-everywhere:
  date: 2027-04-22
  title: One rhythm links Carmen, Elvis and reggaeton
  text: Split eight quick pulses into three, three and two. The second accent lands just ahead of the beat, which tugs the body forwards. Carried from Africa to Cuba, where it is called tresillo, the pattern underlies Bizet's Habanera, the bass of Hound Dog and countless dance hits.
  scene: stage maracas long-drum
  lesson: cuban-clave-and-syncopation
string-alone-is-silent:
  date: 2027-05-01
  title: You hardly hear a violin's strings at all
  text: A string is so thin that air just slips round it. The bridge passes its vibration to the wooden body, whose broad plates can push air properly. An unplugged electric guitar shows what is left without that help. The body adds no energy, and only spends it faster.
  scene: stage violin ear
  lesson: decibels-and-loudness
same-notes-different-home:
  date: 2027-05-11
  quiz: Which scale uses exactly the same seven notes as C major?
  answer: A natural minor
  wrong: [C natural minor, G major, E harmonic minor]
  why: Both use only the piano's white keys. What differs is the note that feels like home, and so where the semitones fall in relation to it. A scale's mood comes from those relationships, which is how a song can darken without one new note.
  scene: studio musical-keyboard
  lesson: key-signatures
gamelan-gong-comes-last:
  date: 2027-05-20
  title: In Java, the strongest beat comes last
  text: Western musicians count ONE, two, three, four. A gamelan leans towards the end of each cycle, where the largest gong sounds and all the parts arrive together. Smaller gongs divide the wait into halves and quarters, so a lost player can hear where they are without a conductor.
  scene: forest game:gong musical-notes
  lesson: gamelan-colotomic-cycles
oud-has-no-frets:
  date: 2027-05-30
  title: A piano cannot play one of Arab music's basic scales
  text: Start maqam Rast on C and its third note lies between E flat and E, in the crack between two keys. It is a precise pitch in its own right, and its exact height varies by region. The fretless oud can put a finger wherever tradition asks.
  scene: desert musical-keyboard pinching-hand
  lesson: arabic-maqam-and-ajnas
sitar-untouched-strings:
  date: 2027-06-08
  title: Most of a sitar's strings play themselves
  text: Beneath the six or seven main strings lie about a dozen more, tuned to the notes of the raga. When the melody hits one of those pitches exactly, the matching string starts to vibrate in sympathy. The famous halo of sound is also a reward for playing in tune.
  scene: ripples musical-notes sparkles
  lesson: hindustani-raga
clarinet-written-c:
  date: 2027-06-18
  quiz: A pianist and a B flat clarinettist each read and play a written C. What do you hear?
  answer: Two notes a tone apart
  wrong: [The very same note, Two notes an octave apart]
  why: Clarinets come in several sizes, and their music is shifted so that one written note always means one fingering. A player can then swap instruments without relearning. Each is named after the pitch that really sounds when its player reads a C.
  scene: paper game:clarinet musical-keyboard
  lesson: reading-intervals
haydn-farewell-hint:
  date: 2027-06-27
  title: Haydn asked for a holiday with a symphony
  text: In 1772 his prince lingered at a summer palace, keeping the musicians from their families. So Haydn wrote a finale in which the players stop one by one, snuff their candles and leave, until two violins remain. Everyone expected a loud ending, so the hint was unmissable. The court soon packed.
  scene: stage candle violin
  lesson: texture-melody-and-accompaniment
three-chords-cover-scale:
  date: 2027-07-07
  title: Why three chords can accompany so many songs
  text: In C major, the chord of C holds C, E and G. The chord of F adds F and A, and the chord of G adds B and D. That is all seven notes of the scale. Whichever one the singer lands on, at least one of the three contains it.
  scene: forest guitar fire
  lesson: harmonising-a-melody
parallel-fifths-merge:
  date: 2027-07-16
  title: Ravel built a new instrument by breaking a rule
  text: Students are told to avoid parallel fifths and octaves, because such voices melt into one. In Boléro, Ravel wanted exactly that. A horn, a celesta and two piccolos play the tune in parallel, spaced like one note's overtones, and they fuse into something like an organ.
  scene: stage game:french-horn flute
  lesson: first-species-counterpoint
leading-note-pull:
  date: 2027-07-26
  quiz: Sing do, re, mi, fa, sol, la, ti, and stop. Why is that last note called the leading note?
  answer: It pulls up towards the home note
  wrong: [It is the loudest of the scale, Tunes usually begin on it, The leader tunes to it]
  why: It lies just a semitone under the key note, and you have heard it step up thousands of times. Stopping there feels like a foot hovering over a stair. Composers create suspense simply by making you wait.
  scene: stage singer
  lesson: cadences
mbira-inherent-melodies:
  date: 2027-08-04
  title: The mbira plays tunes that nobody is playing
  text: In Zimbabwe, two players pluck interlocking patterns on metal keys, one a pulse behind the other. Your ear groups notes by closeness in pitch, whoever made them. So the high notes of both join into one new melody and the low notes into another.
  scene: meadow musical-notes thumbs-up
  lesson: west-african-cross-rhythm
own-voice-recorded:
  date: 2027-08-14
  title: Only you have heard the voice that you think is yours
  text: When you sing, sound reaches your inner ear through your skull as well as through the air, and that inside route favours low frequencies. A microphone gets only the airborne part. The thinner voice on the recording is the one that everybody else has always known.
  scene: stage studio-microphone ear
  lesson: timbre-and-additive-synthesis
quiet-music-loses-bass:
  date: 2027-08-23
  quiz: You turn a song down very low. Which part seems to fade away first?
  answer: The deep bass
  wrong: [The lead vocal, The snare drum, The lead guitar]
  why: Your ears are much less sensitive to low frequencies, and the gap widens as sound gets quieter. The bass slips under your threshold while the middle is still clear. It is one reason that the same recording seems richer when it is louder.
  scene: night headphone speaker-low-volume
  lesson: decibels-and-loudness
crab-canon:
  date: 2027-09-02
  title: Bach wrote a duet on a single line of music
  text: In The Musical Offering, one melody has a backwards clef at its end. That is the clue. One player starts at the beginning, another at the finish, and they pass in the middle. Every note had to harmonise with its opposite number, so Bach was composing both halves at once.
  scene: paper crab musical-score
  lesson: fugue-exposition
tritone-own-mirror:
  date: 2027-09-11
  title: Two distant chords have the same engine inside
  text: G7 gets its urge to move from two notes, B and F, exactly half an octave apart. Turn that interval over and it is the same size, and the same two piano keys sit inside D flat 7. So jazz players swap the chords, and the bass slides home by a semitone.
  scene: stage saxophone musical-keyboard
  lesson: tritone-substitution
blues-line-sung-twice:
  date: 2027-09-21
  title: A blues verse says it twice, but never the same way
  text: The singer gives a line, repeats it and then answers it with a rhyme. Under the repeat, the band moves to a new chord, so identical words take on a different colour. It also buys an improvising singer four bars in which to think of the punchline.
  scene: stage guitar speech-balloon
  lesson: twelve-bar-blues
third-plus-third-is-fifth:
  date: 2027-09-30
  quiz: In music, what do you get by stacking a third on top of a third?
  answer: A fifth
  wrong: [A sixth, A ninth, An octave]
  why: Intervals count both end notes, so C to E is a third and E to G is another. Add them and E has been counted twice. The same quirk makes two octaves a fifteenth, and the French call a fortnight fifteen days.
  scene: chalkboard musical-keyboard abacus
  lesson: reading-intervals
zhu-zaiyu-abacus:
  date: 2027-10-10
  title: A Ming prince calculated the modern semitone
  text: Twelve equal steps must multiply up to exactly two, so each is the twelfth root of two, about 1.059463. Zhu Zaiyu published the answer in 1584, ahead of anyone in Europe. He reached it on an abacus, by taking a square root, another square root and then a cube root.
  scene: paper abacus flute
  lesson: equal-temperament-and-cents
  also: [mathematics]
clock-tick-tock:
  date: 2027-10-19
  title: You hear tick-tock even when it is tick-tick
  text: Play people a row of identical, evenly spaced clicks and most hear them in twos or fours, with an accent that is not there. You can switch to threes just by deciding to. Metre is a grid that the listener lays over sound, to predict what comes next.
  scene: ripples mantelpiece-clock ear
  lesson: duple-and-triple-metre
church-bell-minor-third:
  date: 2027-10-29
  title: Why even wedding bells sound a little sad
  text: A string's overtones include a major chord. A bell bends in more complicated ways, and the traditional European shape rings with a strong minor third. Every stroke is therefore a minor chord in itself. Dutch engineers needed computers to design a major-third bell, in the 1980s.
  scene: sky bell wedding
  lesson: hearing-major-and-minor
three-four-versus-six-eight:
  date: 2027-11-07
  quiz: Bars of 3/4 and 6/8 both hold six quavers. What makes them different?
  answer: Where the accents fall
  wrong: [6/8 is twice as fast, 6/8 bars are twice as long, Nothing at all]
  why: One groups them as three pairs and the other as two threes. Compare “coffee, coffee, coffee” with “strawberry, strawberry”. Much Latin American music flips between the two, as does the song America in West Side Story.
  scene: paper musical-score drum
  lesson: time-signatures
violin-bow-stick-slip:
  date: 2027-11-17
  title: A violin sings for the same reason that a door creaks
  text: Sticky rosin lets the bow grab the string and drag it sideways, until it slips back and is caught again. On the A string this happens 440 times a second. A brand-new bow with no rosin glides across and makes almost no sound.
  scene: studio violin door
  lesson: amplitude-envelopes
neighbouring-keys-share-notes:
  date: 2027-11-26
  title: Change one note and you are in a new key
  text: Take C major and sharpen its F, and you have the notes of G major. Sharpen one more and you have D. Keys a fifth apart share six of their seven notes, so music slips easily between them. C and C sharp, side by side on the piano, share only two.
  scene: studio key musical-keyboard
  lesson: circle-of-fifths
allegro-means-cheerful:
  date: 2027-12-06
  quiz: Musicians read allegro as “fast”. What does it mean in everyday Italian?
  answer: Cheerful
  wrong: [In a hurry, Galloping, Weightless]
  why: Before the metronome was patented in 1815, composers had no handy way to give an exact speed, so they named a mood or a manner. Andante means walking, adagio at ease and largo broad. The tempo followed from the character.
  scene: paper game:metronome musical-notes
  lesson: pulse-and-tempo
schoenberg-no-home-note:
  date: 2027-12-15
  title: It takes strict rules to make music with no home
  text: Repeat any note a little more than the others and listeners begin to hear it as the key. To prevent that, Arnold Schoenberg arranged all twelve in a fixed order, to be used in turn. Music that can sound like chaos is among the most tightly organised ever written.
  scene: chalkboard musical-keyboard house
  lesson: twelve-tone-row-operations
carol-of-bells-four-notes:
  date: 2027-12-25
  title: Carol of the Bells is really about a swallow
  text: It began as Shchedryk, a Ukrainian New Year chant in which a bird promises a rich year. Mykola Leontovych repeated its four-note figure dozens of times while the other voices shift round it, so the same notes keep gaining tension. English words about bells arrived in 1936.
  scene: ice bell musical-notes
  lesson: texture-melody-and-accompaniment
