takeaway: Spanish says that a thing pleases you, so you use me gusta for one thing or an activity, and me gustan for several things.
keywords: [Spanish, I like, me gusta, gustar, likes, dislikes, hobbies, me encanta, small talk]
steps:
  wrong-ending:
    title: Where is the -o?
    icon: thumbs-up
    text: Spanish verbs usually end in -o for "I", as in *hablo*. Yet "I like coffee" is **me gusta el café**, with the ending for "he, she or it". Who is doing something here?
    reveal: "**The coffee.** The sentence really says, \"Coffee pleases me.\""
    audio:
      - { label: Me gusta el café, alt: meh GOOS-tah el kah-FEH, say: Me gusta el café., language: es-MX }
  pleases:
    text: English has a related verb that works the same way round, in "Snails **disgust** me." Since the thing does the pleasing, the verb matches the thing. Add more apples, and watch which words change.
    audio:
      - { label: One, alt: meh GOOS-tah lah man-SAH-nah, say: Me gusta la manzana., language: es-MX }
      - { label: Several, alt: meh GOOS-tan lahss man-SAH-nahss, say: Me gustan las manzanas., language: es-MX }
    figure:
      alt: An arrow runs from apples to a pleased face. With one apple the sentence is "Me gusta la manzana". With more it is "Me gustan las manzanas". If the person pleased is you, "me" becomes "te" and nothing else changes.
      drawing:
        height: 156
        sliders:
          n: { label: Apples, min: 1, max: 3, step: 1, value: 1 }
          who: { label: Who is pleased, stages: [Me, You], value: 0 }
        svg: |
          <arrow from=168,48 to=74,48 color=orange sw=4/>
          <icon name="{who == 0 ? 'face-savoring-food' : 'slightly-smiling-face'}" x=38 y=48 size=54/>
          <repeat n={n}><icon name=red-apple x={240+(i-(n-1)/2)*44} y=48 size=42/></repeat>
          <g size=20 bold><text x=38 y=110 color=teal>{who == 0 ? 'Me' : 'Te'}</text><text x=116 y=110 color=orange>{n > 1 ? 'gustan' : 'gusta'}</text><text x=240 y=110 color=orange>{n > 1 ? 'las manzanas' : 'la manzana'}</text></g>
          <g color=muted><text x=38 y=138>{who == 0 ? 'to me' : 'to you'}</text><text x=116 y=138>{n > 1 ? 'are pleasing' : 'is pleasing'}</text><text x=240 y=138>{n > 1 ? 'the apples' : 'the apple'}</text></g>
  you-like-dogs:
    tap: Dogs are *los perros*. How do you say "You like dogs"?
    figure: pleases
    answer: Te gustan los perros.
    wrong:
      Te gusta los perros.: Several dogs are doing the pleasing, so the verb needs its plural ending.
      Gustas los perros.: That ending would make you the one who pleases.
    hint: Set the sliders to several things, and to the right person.
    why: The dogs please you, so the verb is *gustan* and you are *te*. Spanish keeps *los* even when it means dogs in general.
  music:
    gap: Say that you like Cuban music. "Me ___ la música cubana."
    answer: gusta
    wrong: [gusto, gustan, gustas]
    hint: What is doing the pleasing, and is it one thing or several?
    why: Music is one thing, so the verb takes the ending for "it". *Me gusto* would mean "I like myself."
  strength:
    text: For an activity, use *gusta* with the dictionary form of the verb, as in *me gusta bailar*. Add **mucho** for "a lot", or say **me encanta**, "it enchants me", for something that you love. **No** goes right at the front, and adding **nada** makes it "not at all".
    icon: woman-dancing
    audio:
      - { label: Me gusta bailar, alt: meh GOOS-tah by-LAR, say: Me gusta bailar., language: es-MX }
      - { label: Me encanta, alt: meh en-KAN-tah, say: ¡Me encanta!, language: es-MX }
      - { label: No me gusta nada, alt: no meh GOOS-tah NAH-dah, say: No me gusta nada., language: es-MX }
  reviews:
    sort: Five friends taste your soup. Order their verdicts.
    answer: [No me gusta nada., No me gusta mucho., Me gusta., Me gusta mucho., ¡Me encanta!]
    ends: [Worst, Best]
    hint: Separate the denials first, then look at what is added to each.
    why: They run from "not at all" through "not much", "I like it" and "a lot" to "I love it".
  profile:
    title: Read your first message
    text: A language partner has sent you this. Nearly every word comes from this course. Listen first, and then read it aloud yourself.
    audio:
      - { label: The message, alt: The message in the picture read aloud, say: "¡Hola! Soy Inés. Soy de Perú, pero estoy en Madrid. Trabajo en un hotel. Me gusta cantar y me encantan los gatos. No me gusta el café.", language: es-MX }
    figure:
      alt: A chat message reads "¡Hola! Soy Inés. Soy de Perú, pero estoy en Madrid. Trabajo en un hotel. Me gusta cantar y me encantan los gatos. No me gusta el café."
      drawing:
        height: 184
        svg: |
          <rect x=4 y=4 w=312 h=176 rx=16 fill=surface/><circle cx=30 cy=152 r=19 fill=orange-mid/><text x=30 y=152 size=12 bold color=black>Inés</text>
          <rect x=60 y=14 w=244 h=74 rx=14 fill=teal-soft/><path d="M74 96H290q14 0 14 14v46q0 14 -14 14H54l6 -12V110q0 -14 14 -14Z" fill=teal-soft/>
          <g size=15 anchor=start><text x=74 y=51>¡Hola! Soy Inés. Soy de Perú,<br/>pero estoy en Madrid.<br/>Trabajo en un hotel.</text><text x=74 y=133>Me gusta cantar y me<br/>encantan los gatos.<br/>No me gusta el café.</text></g>
  about-ines:
    match: Read Inés's message, and match each thing to its place in her life.
    figure: profile
    answer: { Peru: Where she comes from, Madrid: Where she is now, Cats: What she loves, Coffee: What she dislikes, Singing: What she likes doing }
    hint: Find the verb that comes before each one.
    why: "*Soy de* gives her origin, and *estoy en* her location. *Me gusta*, *me encantan* and *no me gusta* give her tastes. You could now write back with your own."
