- id: how-stories-work
  title: How stories work
  level: 1
  icon: open-book
  goal: Spot the choices that make a story grip, surprise and stay with you.
  lessons:
    plot-arc-in-cinderella: The shape of a story
    goal-and-conflict-in-anansi-tales: What does Anansi want?
    indirect-characterisation-in-little-women: Show, don’t tell
    character-arc-in-a-christmas-carol: How Scrooge changes
    setting-and-mood-in-dracula: A castle that feels wrong
    point-of-view-in-sherlock-holmes: Why Watson tells the tale
    foreshadowing-in-the-monkeys-paw: Hints of what is coming
    situational-irony-in-gift-of-the-magi: The twist in the gift
    symbolism-in-the-secret-garden: More than a garden
    theme-in-aesop-and-panchatantra: What is it really about?

- id: world-classics
  title: Great tales of the world
  level: 2
  icon: dragon
  goal: Know ten classics and the storytelling idea that keeps each one alive.
  lessons:
    gilgamesh-and-the-failed-quest: The king who feared death
    odyssey-and-in-medias-res: Odysseus starts in the middle
    ramayana-and-conflicting-duties: Rama’s hard choices
    beowulf-and-three-fight-structure: One hero, three monsters
    tale-of-genji-and-impermanence: Genji’s fleeting world
    thousand-and-one-nights-frame-story: Stories to stay alive
    sunjata-and-exile-and-return: The boy who rose to be king
    popol-vuh-and-trickster-heroes: Twins outwit the underworld
    journey-to-the-west-as-allegory: What the Monkey King means
    don-quixote-and-parody: The man who read too much

- id: reading-poetry
  title: The pleasure of poems
  level: 2
  icon: fountain-pen
  goal: Hear a poem’s music and explain how its form shapes its meaning.
  lessons:
    haiku-imagery-in-basho: A frog, a pond, a moment
    metaphor-in-dickinson: Why hope has feathers
    alliteration-and-assonance-in-poe: Words that ring like bells
    rhyme-schemes-in-christina-rossetti: Map the rhymes
    iambs-and-trochees-in-blake: Hear the heartbeat
    ballad-stanza-in-the-ancient-mariner: A story you could sing
    enjambment-and-caesura-in-keats: Where the line breaks
    sonnet-volta-in-the-new-colossus: Fourteen lines and a turn
    ghazal-refrain-in-hafez-and-ghalib: The word that keeps returning
    free-verse-anaphora-in-whitman: Poetry without rhyme

- id: shakespeare-and-the-stage
  title: Shakespeare and the stage
  level: 3
  icon: performing-arts
  goal: Read a scene as a director does and see how it works on an audience.
  lessons:
    reversal-and-recognition-in-oedipus: The detective is the culprit
    rasa-in-kalidasas-shakuntala: The flavours of a play
    globe-staging-in-henry-v: A war inside a wooden O
    verse-and-prose-in-midsummer-nights-dream: Who gets to speak in verse?
    dramatic-irony-in-romeo-and-juliet: If only Romeo knew
    soliloquy-in-hamlet: Hamlet thinks aloud
    rhetoric-in-julius-caesar: How Antony turns the crowd
    recurring-imagery-in-macbeth: Blood that will not wash off
    comic-disguise-in-twelfth-night: A love triangle in disguise
    subtext-in-a-dolls-house: What Nora does not say

- id: the-novel
  title: Inside the novel
  level: 4
  icon: books
  goal: Analyse how great novelists and storytellers handle voice, time and the mind.
  lessons:
    satire-in-gullivers-travels: Tiny people, big targets
    free-indirect-discourse-in-emma: Austen’s voice or Emma’s?
    nested-narrators-in-frankenstein: Who speaks for the creature?
    bildungsroman-in-great-expectations: Pip grows up
    multiplot-realism-in-middlemarch: A whole town in one web
    polyphony-in-crime-and-punishment: Dostoevsky’s rival voices
    unreliable-narrator-in-dom-casmurro: Can you trust Bento?
    epiphany-in-dubliners: A sudden moment of seeing
    deadpan-fantastic-in-the-metamorphosis: Waking up as an insect
    stream-of-consciousness-in-mrs-dalloway: A day inside other minds

- id: literary-theory
  title: Ten ways to read
  level: 5
  icon: glasses
  goal: Apply the main literary theories to a text and test what each one reveals.
  lessons:
    new-critical-paradox-in-donne: Only the words on the page
    defamiliarisation-in-tolstoy: The world seen by a horse
    propps-functions-in-folktales: One plot, a hundred tales
    genettes-order-and-duration-in-wuthering-heights: Story time, telling time
    reader-response-in-the-turn-of-the-screw: Are the ghosts real?
    deconstruction-in-jekyll-and-hyde: When opposites collapse
    marxist-criticism-in-the-garden-party: Who pays for the party?
    feminist-criticism-in-the-yellow-wallpaper: The woman in the wallpaper
    postcolonial-criticism-in-the-tempest: Whose island is it?
    stylometry-and-distant-reading: Unmask an author by counting
