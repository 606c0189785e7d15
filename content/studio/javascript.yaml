name: JavaScript
description: The language that every web browser speaks.
icon: high-voltage
tint: amber
examples:
  - title: Hello
    source: |
      console.log("Hello!");
  - title: Rocket launch
    source: |
      let seconds = 3;
      const timer = setInterval(() => {
        if (seconds > 0) {
          console.log(seconds);
          seconds -= 1;
        } else {
          console.log("Lift-off! 🚀");
          clearInterval(timer);
        }
      }, 600);
  - title: Palindrome test
    stdin: Never odd or even
    source: |
      const phrase = prompt("A phrase?");
      const letters = phrase
        .toLowerCase()
        .replace(/[^a-z]/g, "");
      const reversed = [...letters]
        .reverse()
        .join("");

      console.log(reversed);
      console.log(letters === reversed);
lessons:
  javascript-log:
    title: Words and sums
    explanation: >
      `console.log` prints a value. Anything in quotes is a **string** and is printed letter for letter. Without quotes, JavaScript works the value out first, so `2 * 3` prints 6.
    task: >
      Make the second line print the number of minutes in a day, not the sum itself.
    hint: >
      The calculation is already right. What is telling JavaScript to treat it as plain text?
    starter: |
      console.log("Minutes in a day:");
      console.log("24 * 60");
    solution: |
      console.log("Minutes in a day:");
      console.log(24 * 60);
    output: |
      Minutes in a day:
      1440
  javascript-variables:
    title: Values that change
    explanation: >
      There are two ways to name a value. `const` makes a name that keeps its value for good, and `let` makes one that can be given a new value later. Trying to give a `const` a new value stops the program with an error.
    task: >
      Run the code and read the error. Then fix it, so that the score reaches 15.
    hint: >
      The error points at the line that changes the score, but the cause is the line that created it.
    starter: |
      const bonus = 5;
      const score = 10;
      score = score + bonus;
      console.log(score);
    solution: |
      const bonus = 5;
      let score = 10;
      score = score + bonus;
      console.log(score);
    output: 15
  javascript-strings:
    title: Work with strings
    explanation: >
      A dot reaches the tools that come with a string. `word.length` is how many characters it has, and `word.toUpperCase()` makes a copy in capitals. `+` joins strings together, and adds no spaces of its own.
    task: >
      Use `word` to print `NOCTURNAL has 9 letters`.
    hint: >
      Join four pieces: the capitals, the middle word with a space on each side, the length and the ending.
    starter: |
      const word = "nocturnal";
      console.log(word + " has letters");
    solution: |
      const word = "nocturnal";
      console.log(
        word.toUpperCase() + " has " +
        word.length + " letters"
      );
    output: NOCTURNAL has 9 letters
  javascript-if:
    title: Odd or even?
    explanation: >
      `if (test) { … } else { … }` runs one block or the other. `===` asks whether two values are equal. `%` gives the remainder of a division, so `14 % 4` is 2.
    task: >
      Replace `true` with a test for even numbers, so that 37 is reported as `odd`.
    hint: >
      What is left over when you divide any even number by two?
    starter: |
      const number = 37;
      if (true) {
        console.log("even");
      } else {
        console.log("odd");
      }
    solution: |
      const number = 37;
      if (number % 2 === 0) {
        console.log("even");
      } else {
        console.log("odd");
      }
    output: odd
  javascript-for:
    title: Add up to a hundred
    explanation: >
      A `for` loop has three parts: where to start, how long to carry on, and what to do after each round. `n++` adds one to `n`. A variable made before the loop can collect a result as the loop goes.
    task: >
      Add up all the whole numbers from 1 to 100.
    hint: >
      The loop stops too early, and each round overwrites the total when it should add to it.
    starter: |
      let total = 0;
      for (let n = 1; n <= 10; n++) {
        total = n;
      }
      console.log(total);
    solution: |
      let total = 0;
      for (let n = 1; n <= 100; n++) {
        total = total + n;
      }
      console.log(total);
    output: 5050
  javascript-functions:
    title: How far is the storm?
    explanation: >
      A **function** takes values in and sends one back with `return`. If it never reaches a `return`, the caller gets `undefined`, JavaScript's word for "no value".
    task: >
      Thunder travels about 343 metres a second. Make the function give the distance in metres.
    hint: >
      Distance is speed times time. Working it out isn't enough: it has to be sent back.
    starter: |
      function getDistance(seconds) {

      }

      console.log(getDistance(3));
      console.log(getDistance(10));
    solution: |
      function getDistance(seconds) {
        return seconds * 343;
      }

      console.log(getDistance(3));
      console.log(getDistance(10));
    output: |
      1029
      3430
  javascript-arrays:
    title: Join the queue
    explanation: >
      An **array** keeps values in order. `push(value)` adds one at the end, and `shift()` removes the one at the front. Together they make a queue: first in, first out.
    task: >
      `Dara` joins the back of the queue, and the person at the front leaves. Make both changes.
    hint: >
      Write two lines above the last one. Each starts with the array's name and a dot.
    starter: |
      const queue = ["Ama", "Bo", "Chen"];

      console.log(queue.join(", "));
    solution: |
      const queue = ["Ama", "Bo", "Chen"];
      queue.push("Dara");
      queue.shift();
      console.log(queue.join(", "));
    output: Bo, Chen, Dara
  javascript-objects:
    title: Describe a thing
    explanation: >
      An **object** groups named values, called properties. A dot reads one: `peak.name`. A property can hold another object, and then you follow the dots one level at a time.
    task: >
      After the name, print the mountain's height and then its country.
    hint: >
      The height is one dot away. The country sits inside another property, so it takes two.
    starter: |
      const peak = {
        name: "Kilimanjaro",
        height: 5895,
        place: { country: "Tanzania" },
      };
      console.log(peak.name);
    solution: |
      const peak = {
        name: "Kilimanjaro",
        height: 5895,
        place: { country: "Tanzania" },
      };
      console.log(peak.name);
      console.log(peak.height);
      console.log(peak.place.country);
    output: |
      Kilimanjaro
      5895
      Tanzania
  javascript-filter-map:
    title: Filter, then map
    explanation: >
      `n => n * 2` is a short way to write a function. `map` applies such a function to every item of an array. `filter` keeps only the items for which its function gives `true`. Both return a new array, so they can be chained.
    task: >
      A faulty sensor reports `-1`. Drop those readings before the metres become centimetres.
    hint: >
      Add one more link to the chain, ahead of the one that is there. Its test says which readings to keep.
    starter: |
      const metres = [2, -1, 5, -1, 3];
      const centimetres = metres
        .map(n => n * 100);
      console.log(centimetres.join(" "));
    solution: |
      const metres = [2, -1, 5, -1, 3];
      const centimetres = metres
        .filter(n => n >= 0)
        .map(n => n * 100);
      console.log(centimetres.join(" "));
    output: 200 500 300
  javascript-await:
    title: Wait for it
    explanation: >
      Jobs that wait, such as downloads, needn't hold JavaScript up. They can return a **promise** at once and finish later, while the next lines carry on. Inside an `async` function, putting `await` before a promise pauses that function until the job is done.
    task: >
      The tea is poured before the water has boiled. Put the steps in the right order without moving a line.
    hint: >
      Which call starts the slow job? That is the one to wait for.
    starter: |
      function boil() {
        return new Promise(resolve => {
          setTimeout(() => {
            console.log("Water boiled");
            resolve();
          }, 300);
        });
      }

      async function makeTea() {
        boil();
        console.log("Tea poured");
      }
      makeTea();
    solution: |
      function boil() {
        return new Promise(resolve => {
          setTimeout(() => {
            console.log("Water boiled");
            resolve();
          }, 300);
        });
      }

      async function makeTea() {
        await boil();
        console.log("Tea poured");
      }
      makeTea();
    output: |
      Water boiled
      Tea poured
