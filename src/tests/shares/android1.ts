import '../support/share';
